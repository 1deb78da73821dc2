import { act } from '@testing-library/react-native';

// These utilities need `jest.useFakeTimers()`.

const TRANSITION_DURATION_MS = 500;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs timers, but no promise callbacks. */
export function advanceTimeSync(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

export function waitForTransition() {
  return advanceTime(TRANSITION_DURATION_MS);
}

import { act, fireEvent, screen } from '@testing-library/react-native';
import { preferencesChanged } from '../../apps/watch/src/store/preferencesSlice';
import { REPLY_DELAY_MS } from '../../dev/fakes/fakeOnlineServices';
import { writeSampleEndpoints } from '../../dev/fakes/sampleEndpoints';
import type { Preferences } from '../../src/core/settings/preferences';
import { advanceTime } from './fakeTime';
import { openPanel, renderKeyboard, tapKey } from './keyboard';

// These utilities need `jest.useFakeTimers()`.

/** Shows the keyboard on a watch whose three services are set up. */
export async function renderOnlineKeyboard(
  options?: Parameters<typeof renderKeyboard>[0],
  preferences: Partial<Preferences> = {},
) {
  const keyboard = await renderKeyboard(options);
  const { runtime, store } = keyboard.watch;
  await writeSampleEndpoints(runtime.endpointStore);
  act(() => store.dispatch(preferencesChanged(preferences)));
  return keyboard;
}

export function waitForReply() {
  return advanceTime(REPLY_DELAY_MS);
}

/** Presses a control without advancing time. */
export async function pressControl(label: string | RegExp) {
  await act(async () => fireEvent.press(screen.getByLabelText(label)));
}

export async function pressAndWaitForReply(label: string | RegExp) {
  await pressControl(label);
  await waitForReply();
}

export async function openVoicePanel() {
  await openPanel(() => tapKey('mic'));
}

export async function dictateText() {
  await openVoicePanel();
  await pressAndWaitForReply('Tap to finish');
}

export async function requestTranslation() {
  await openPanel(() => tapKey('translate'));
  await waitForReply();
}

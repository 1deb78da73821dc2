import {
  act,
  fireEvent,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { SettingsApp } from '../../apps/watch/SettingsApp';
import type { RouteParams } from '../../apps/watch/src/navigation/routes';
import { setupCompleted } from '../../apps/watch/src/store/setupSlice';
import { createFakeTransportPair } from '../../dev/fakes/fakeFrameTransport';
import { waitForTransition } from './fakeTime';
import { spellText, tapKey } from './keyboard';
import {
  createTestWatch,
  type TestWatch,
  type TestWatchOptions,
} from './testWatch';

// These utilities need `jest.useFakeTimers()`.

/** Creates a watch that is past its first run. */
export async function createConfiguredWatch(options?: TestWatchOptions) {
  const watch = await createTestWatch(options);
  watch.store.dispatch(setupCompleted());
  return watch;
}

/** `sibling` is another root of the same watch, such as the keyboard. */
export async function renderWatchApp(watch: TestWatch, sibling?: ReactNode) {
  const transports = createFakeTransportPair();
  const frameTransport = transports.createTransport('watch');
  await renderAsync(
    <>
      <SettingsApp runtime={watch.runtime} frameTransport={frameTransport} />
      {sibling}
    </>,
  );
  await waitForTransition();
  return { transports };
}

/** Presses the controls with these accessibility labels in turn. */
export async function pressControls(...labels: (string | RegExp)[]) {
  for (const label of labels) {
    fireEvent.press(screen.getByLabelText(label));
    await waitForTransition();
  }
}

export async function submitText() {
  tapKey('action');
  await waitForTransition();
}

/** Appends `text` to a field that types in multi-tap. */
export async function fillField(label: string | RegExp, text: string) {
  await pressControls(label);
  spellText(text);
  await submitText();
}

export async function swipeBack(
  routeName: keyof RouteParams,
  translationX = 120,
) {
  act(() =>
    fireGestureHandler(getByGestureTestId(`swipe-back-${routeName}`), [
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
  await waitForTransition();
}

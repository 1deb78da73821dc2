import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { KeyboardApp } from '../../apps/watch/KeyboardApp';
import {
  createFakeTextEditor,
  type FakeTextEditorOptions,
} from '../../dev/fakes/fakeTextEditor';
import {
  BASE_LETTERS,
  computeDigitKey,
} from '../../src/core/languages/digitKey';
import { advanceTimeSync } from './fakeTime';
import {
  createTestWatch,
  type TestWatch,
  type TestWatchOptions,
} from './testWatch';

// These utilities send the touch events that Android would. They need `jest.useFakeTimers()`.

const TAP_DURATION_MS = 50;
const LONG_PRESS_DURATION_MS = 600;
const MULTITAP_PAUSE_MS = 1000;
const SWIPE_DWELL_MS = 80;
const SWIPE_SAMPLE_INTERVAL_MS = 8;

interface KeyboardOptions extends FakeTextEditorOptions {
  /** Defaults to a new watch with `languages`. */
  watch?: TestWatch;
  languages?: TestWatchOptions['languages'];
}

/** Shows the system keyboard over a host field. */
export async function renderKeyboard({
  languages = ['en'],
  watch,
  ...editorOptions
}: KeyboardOptions = {}) {
  const testWatch = watch ?? (await createTestWatch({ languages }));
  const editor = createFakeTextEditor(editorOptions);
  render(<KeyboardApp runtime={testWatch.runtime} editor={editor} />);
  return { watch: testWatch, editor, getText: editor.text.getValue };
}

function getKeyCenter(key: string) {
  const { left, top, width, height } = StyleSheet.flatten(
    screen.getByTestId(`key-${key}`).props.style,
  );
  return {
    pageX: left + width / 2,
    pageY: top + height / 2,
    locationX: width / 2,
    locationY: height / 2,
  };
}

/** Puts a finger on the element `testId`. An event's time defaults to the time of its delivery. */
export function startTouch(
  testId: string,
  startPosition: object,
  identifier = 0,
) {
  const element = screen.getByTestId(testId);
  let position = startPosition;

  function sendEvent(eventName: string, timestamp = Date.now()) {
    const touch = { ...position, identifier, timestamp };
    fireEvent(element, eventName, {
      nativeEvent: { ...touch, changedTouches: [touch] },
    });
  }

  sendEvent('startShouldSetResponderCapture');
  sendEvent('responderStart');
  return {
    moveTo(newPosition: object) {
      position = newPosition;
      sendEvent('responderMove');
    },
    release: (timestamp?: number) => sendEvent('responderEnd', timestamp),
    cancel: () => sendEvent('responderTerminate'),
  };
}

export function touchKey(key: string, identifier = 0) {
  return startTouch(`key-${key}`, getKeyCenter(key), identifier);
}

function holdKey(key: string, durationMs: number) {
  const touch = touchKey(key);
  advanceTimeSync(durationMs);
  touch.release();
}

/** `key` is a test ID without its "key-" prefix. */
export function tapKey(key: string) {
  holdKey(key, TAP_DURATION_MS);
}

export function longPressKey(key: string) {
  holdKey(key, LONG_PRESS_DURATION_MS);
}

export function tapDigits(digits: string) {
  [...digits].forEach(tapKey);
}

/** Types letters a-z and spaces. The keyboard must be in multi-tap mode. */
export function spellText(text: string) {
  for (const character of text) {
    if (character === ' ') {
      tapKey('space');
    } else {
      const digit = computeDigitKey(character);
      tapDigits(digit.repeat(BASE_LETTERS[digit].indexOf(character) + 1));
      advanceTimeSync(MULTITAP_PAUSE_MS);
    }
  }
}

/** Moves one finger across the keys, resting on each. Returns the touch, which is still down. */
export function dragAcrossKeys(digits: string) {
  const touch = touchKey(digits[0]);
  for (const digit of digits) {
    touch.moveTo(getKeyCenter(digit));
    advanceTimeSync(SWIPE_DWELL_MS);
    touch.moveTo(getKeyCenter(digit));
    advanceTimeSync(SWIPE_SAMPLE_INTERVAL_MS);
  }
  return touch;
}

export function swipeAcrossKeys(digits: string) {
  dragAcrossKeys(digits).release();
}

export function getSuggestions(): string[] {
  return screen
    .queryAllByTestId(/^suggestion-/)
    .map(chip => chip.props.accessibilityLabel);
}

export function tapSuggestion(text: string) {
  fireEvent.press(
    screen.getByTestId(`suggestion-${getSuggestions().indexOf(text)}`),
  );
}

/** Runs `trigger`, then waits for the panel that it opens to load. */
export async function openPanel(trigger: () => void) {
  await act(async () => trigger());
}

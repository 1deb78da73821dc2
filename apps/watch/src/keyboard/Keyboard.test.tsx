import { act, fireEvent, screen } from '@testing-library/react-native';
import { darkColors } from '../../../../src/theme/colors';
import { advanceTimeSync } from '../../../../test/support/fakeTime';
import {
  dragAcrossKeys,
  getSuggestions,
  renderKeyboard,
  startTouch,
  tapDigits,
  tapKey,
  touchKey,
} from '../../../../test/support/keyboard';
import { preferencesChanged } from '../store/preferencesSlice';

jest.useFakeTimers();

const NUMBER_FIELD = { type: 'number' };

function performAccessibilityAction(testId, actionName) {
  fireEvent(screen.getByTestId(testId), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

function getPreviewPosition(x) {
  return { pageX: x, pageY: 18, locationX: x, locationY: 18 };
}

describe('keys', () => {
  test('a key press does not render the key grid again', async () => {
    const { getText } = await renderKeyboard();
    const gridProps = screen.getByTestId('keyboard-grid').props;
    const keyProps = screen.getByTestId('key-4').props;

    tapDigits('46630');

    expect(getText()).toBe('good ');
    expect(screen.getByTestId('keyboard-grid').props).toBe(gridProps);
    expect(screen.getByTestId('key-4').props).toBe(keyProps);
  });

  test('a key is highlighted only while it is touched', async () => {
    await renderKeyboard();

    const touch = touchKey('5');
    expect(screen.getByTestId('face-5')).toHaveStyle({
      backgroundColor: darkColors.primary,
    });

    touch.release();
    expect(screen.getByTestId('face-5')).toHaveStyle({
      backgroundColor: darkColors.surface,
    });
  });

  test.each([
    [true, ['keyPress']],
    [false, []],
  ])(
    'with haptics set to %s a key press plays %j',
    async (haptics, expectedEffects) => {
      const { watch } = await renderKeyboard();
      act(() => watch.store.dispatch(preferencesChanged({ haptics })));

      tapKey('5');

      expect(watch.playedHapticEffects).toEqual(expectedEffects);
    },
  );

  test('Shift shows capitals on the keys', async () => {
    await renderKeyboard();

    tapKey('shift');

    expect(screen.getByTestId('key-2')).toHaveTextContent('2ABC');
  });

  test('the action key is named after the action of the field', async () => {
    await renderKeyboard({ field: { action: 'send' } });

    expect(screen.getByTestId('key-action')).toHaveAccessibleName('Send');
  });

  test.each([
    ['activate', 'a'],
    ['longpress', '2'],
  ])(
    'the screen reader action %s on key 2 types "%s"',
    async (actionName, expectedText) => {
      const { getText } = await renderKeyboard();

      performAccessibilityAction('key-2', actionName);

      expect(getText()).toBe(expectedText);
    },
  );

  test.each(['password', 'numericPassword'])(
    'a %s field has no Mic or Translate key',
    async type => {
      await renderKeyboard({ field: { type } });

      expect(screen.queryByTestId('key-mic')).toBeNull();
      expect(screen.queryByTestId('key-translate')).toBeNull();
    },
  );

  test('the Settings key opens the watch app', async () => {
    const { watch } = await renderKeyboard({ languages: [] });
    const onActivityRequest = jest.fn();
    watch.onActivityRequest(onActivityRequest);

    tapKey('settings');

    expect(onActivityRequest).toHaveBeenCalledWith('openSettingsApp');
  });
});

describe('touches', () => {
  test('overlapping taps keep the order in which the fingers landed', async () => {
    const { getText } = await renderKeyboard({ field: NUMBER_FIELD });

    const firstTouch = touchKey('4', 0);
    const secondTouch = touchKey('6', 1);
    secondTouch.release();
    firstTouch.release();

    expect(getText()).toBe('46');
  });

  test('a tap whose release is delivered 300 ms late is not a long press', async () => {
    const { getText } = await renderKeyboard();
    const touch = touchKey('2');
    advanceTimeSync(200);
    const releaseTime = Date.now();

    jest.setSystemTime(releaseTime + 300);
    touch.release(releaseTime);

    expect(getText()).toBe('a');
  });

  test('a cancelled touch types nothing', async () => {
    const { getText } = await renderKeyboard();

    touchKey('2').cancel();
    advanceTimeSync(1000);

    expect(getText()).toBe('');
  });

  test('a trail is drawn only during a swipe', async () => {
    await renderKeyboard();

    const touch = dragAcrossKeys('463');
    expect(screen.getByTestId('swipe-trail')).toBeOnTheScreen();

    touch.release();
    expect(screen.queryByTestId('swipe-trail')).toBeNull();
  });
});

describe('preview', () => {
  test('shows the hint of an empty field', async () => {
    await renderKeyboard({ field: { hint: 'Reply' } });

    expect(screen.getByTestId('keyboard-preview')).toHaveTextContent('Reply');
  });

  test('marks the pending word', async () => {
    await renderKeyboard({ initialText: 'Sounds ' });

    tapDigits('4663');

    expect(screen.getByTestId('preview-composing')).toHaveTextContent('good');
  });

  test('shows a selection instead of the cursor', async () => {
    const { editor } = await renderKeyboard({ initialText: 'Sounds good' });

    await act(async () => editor.setSelection({ start: 0, end: 6 }));

    expect(screen.getByTestId('preview-selection')).toHaveTextContent('Sounds');
    expect(screen.queryByTestId('preview-cursor')).toBeNull();
  });

  test('masks a password', async () => {
    await renderKeyboard({
      initialText: 'secret',
      field: { type: 'password' },
    });

    expect(screen.getByTestId('keyboard-preview')).toHaveTextContent('••••••');
  });

  test('dragging moves the cursor by one character every 8 dp', async () => {
    const { editor } = await renderKeyboard({ initialText: 'hello' });

    const touch = startTouch('keyboard-preview', getPreviewPosition(100));
    touch.moveTo(getPreviewPosition(88));
    touch.moveTo(getPreviewPosition(76));
    touch.release();

    expect(editor.buffer.getValue().selection).toEqual({ start: 2, end: 2 });
  });

  test.each([
    [78, 'good'],
    [114, 'home'],
  ])('a tap at x = %i recomposes "%s"', async (x, expectedWord) => {
    await renderKeyboard({ initialText: 'good home' });

    startTouch('keyboard-preview', getPreviewPosition(x)).release();

    expect(screen.getByTestId('preview-composing')).toHaveTextContent(
      expectedWord,
    );
  });

  test('a screen reader can move the cursor', async () => {
    const { editor } = await renderKeyboard({ initialText: 'hello' });

    performAccessibilityAction('keyboard-preview', 'decrement');

    expect(editor.buffer.getValue().selection).toEqual({ start: 4, end: 4 });
  });
});

describe('crown', () => {
  test('small rotations add up to one step of the highlight', async () => {
    const { watch, getText } = await renderKeyboard();
    tapDigits('4663');

    act(() => [15, 15, 15].forEach(watch.rotateCrown));

    expect(screen.getByTestId('suggestion-1')).toBeSelected();
    expect(getText()).toBe(getSuggestions()[1]);
  });

  test('is released when the keyboard hides', async () => {
    const { watch, editor } = await renderKeyboard();
    act(() => editor.blur());

    act(() => watch.rotateCrown(50));

    expect(watch.playedHapticEffects).toEqual([]);
  });
});

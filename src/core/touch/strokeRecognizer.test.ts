import { createTestKeyboard } from '../../../test/support/testKeyboard';
import { getRectCenter } from './keyboardLayout';

async function createNumericKeyboard(initialText = '') {
  const keyboard = await createTestKeyboard({
    initialText,
    field: { type: 'number' },
  });
  const hapticEffects = [];
  keyboard.controller.onRequest(request => hapticEffects.push(request.effect));
  return { ...keyboard, hapticEffects };
}

function createPath({ controller }, keys, timesMs) {
  return keys.map((key, index) => ({
    ...getRectCenter(controller.layout.keys[key]),
    timeMs: timesMs[index],
  }));
}

describe('a tap', () => {
  test('may cross a border if it is shorter than 12 dp', async () => {
    const keyboard = await createNumericKeyboard();
    const { left, top } = keyboard.controller.layout.keys[5];

    keyboard.playStroke([
      { x: left - 5, y: top + 10, timeMs: 0 },
      { x: left + 6, y: top + 10, timeMs: 200 },
    ]);

    expect(keyboard.getText()).toBe('4');
  });

  test('may be any path on one key', async () => {
    const keyboard = await createNumericKeyboard();
    const { left, top } = keyboard.controller.layout.keys[5];

    keyboard.playStroke([
      { x: left + 2, y: top + 10, timeMs: 0 },
      { x: left + 40, y: top + 10, timeMs: 200 },
    ]);

    expect(keyboard.getSnapshot().preview).toMatchObject({
      textBefore: '5',
      composingText: '',
    });
  });

  test('keeps its order when a later finger lifts first', async () => {
    const keyboard = await createNumericKeyboard();

    keyboard.touchKey('down', '1', { pointerId: 0 });
    keyboard.touchKey('down', '9', { pointerId: 1 });
    keyboard.touchKey('up', '9', { pointerId: 1 });
    keyboard.touchKey('up', '1', { pointerId: 0 });

    expect(keyboard.getText()).toBe('19');
  });

  test('types nothing if it is cancelled', async () => {
    const keyboard = await createNumericKeyboard();

    keyboard.touchKey('down', '1');
    keyboard.touchKey('cancel', '1');
    keyboard.type('wait');

    expect(keyboard.getText()).toBe('');
  });

  test('sends nothing if it slides off the action key', async () => {
    const keyboard = await createNumericKeyboard();

    keyboard.touchKey('down', 'action');
    keyboard.touchKey('up', '9');

    expect(keyboard.editor.performedActions.getValue()).toEqual([]);
  });

  test('shows the pressed key on contact', async () => {
    const keyboard = await createNumericKeyboard();

    keyboard.touchKey('down', '5');

    expect(keyboard.controller.pressedKeys.getValue()).toEqual(['5']);
  });

  test('plays a haptic effect on contact', async () => {
    const keyboard = await createNumericKeyboard();

    keyboard.touchKey('down', '5');

    expect(keyboard.hapticEffects).toEqual(['keyPress']);
  });

  test('publishes no new snapshot on contact', async () => {
    const keyboard = await createNumericKeyboard();
    const snapshot = keyboard.getSnapshot();

    keyboard.touchKey('down', '5');

    expect(keyboard.getSnapshot()).toBe(snapshot);
  });
});

describe('a long press', () => {
  test.each([
    [449, 'a'],
    [450, '2'],
    [3000, '2'],
  ])('of %i ms on key 2 types %j', async (durationMs, expectedText) => {
    const keyboard = await createTestKeyboard();

    keyboard.pressKey('2', durationMs);

    expect(keyboard.getText()).toBe(expectedText);
  });

  test('acts before the finger lifts', async () => {
    const keyboard = await createTestKeyboard();

    keyboard.touchKey('down', '2');
    keyboard.clock.advanceTime(500);

    expect(keyboard.getText()).toBe('2');
  });

  test('is not triggered by a release that a 300 ms stall delays', async () => {
    const keyboard = await createTestKeyboard();
    keyboard.touchKey('down', '2', { timeMs: 0 });
    keyboard.clock.advanceTime(200);

    keyboard.clock.stallTimers(300);
    keyboard.clock.advanceTime(0);
    keyboard.touchKey('up', '2', { timeMs: 250 });

    expect(keyboard.getText()).toBe('a');
  });

  test('is not missed if a 300 ms stall delays the press', async () => {
    const keyboard = await createTestKeyboard();

    keyboard.touchKey('down', '2', { timeMs: keyboard.clock.getTime() - 300 });
    keyboard.clock.advanceTime(200);
    keyboard.touchKey('up', '2');

    expect(keyboard.getText()).toBe('2');
  });
});

describe('a held Backspace', () => {
  test('speeds up', async () => {
    const keyboard = await createNumericKeyboard('1'.repeat(100));
    const times = [];
    keyboard.editor.text.subscribe(() => times.push(keyboard.clock.getTime()));

    keyboard.pressKey('backspace', 2000);

    expect(times.at(-1) - times.at(-2)).toBeLessThan((times[1] - times[0]) / 2);
  });

  test('deletes nothing after a release during a stall', async () => {
    const keyboard = await createNumericKeyboard('1'.repeat(100));
    keyboard.touchKey('down', 'backspace', { timeMs: 0 });
    keyboard.clock.advanceTime(500);

    keyboard.clock.stallTimers(300);
    keyboard.clock.advanceTime(0);
    keyboard.touchKey('up', 'backspace', { timeMs: 510 });
    keyboard.type('wait');

    expect(keyboard.getText()).toHaveLength(99);
  });
});

describe('a swipe in 123 mode', () => {
  test.each([
    ['skips a key crossed in under 40 ms', ['1', '3'], [0, 70], '13'],
    ['includes a key held for over 40 ms', ['1', '3'], [0, 90], '123'],
    [
      'includes a key on which the finger rests',
      ['1', '3', '3', '9'],
      [0, 20, 80, 100],
      '139',
    ],
    ['can return to a key', ['1', '2', '1'], [0, 100, 200], '121'],
    ['can end on 0', ['5', '0'], [0, 40], '50'],
    ['can start on 0', ['0', '8'], [0, 40], '08'],
    ['can overshoot its last key', ['8', 'action'], [0, 100], '89'],
  ])('%s', async (_, keys, timesMs, expectedText) => {
    const keyboard = await createNumericKeyboard();

    keyboard.playStroke(createPath(keyboard, keys, timesMs));

    expect(keyboard.getText()).toBe(expectedText);
  });

  async function startSwipeFrom1To2() {
    const keyboard = await createNumericKeyboard();
    keyboard.touchKey('down', '1', { timeMs: 0 });
    keyboard.touchKey('move', '2', { timeMs: 20 });
    keyboard.touchKey('move', '2', { timeMs: 80 });
    return keyboard;
  }

  test('previews each held key', async () => {
    const keyboard = await startSwipeFrom1To2();

    expect(keyboard.getSnapshot().preview.composingText).toBe('12');
  });

  test('plays a tick for each held key', async () => {
    const keyboard = await startSwipeFrom1To2();

    expect(keyboard.hapticEffects).toEqual(['keyPress', 'tick', 'tick']);
  });

  test('edits nothing until it ends', async () => {
    const keyboard = await startSwipeFrom1To2();

    expect(keyboard.getText()).toBe('');
  });

  test('previews a key on which the finger rests without further events', async () => {
    const keyboard = await createNumericKeyboard();

    keyboard.touchKey('down', '1', { timeMs: 0 });
    keyboard.touchKey('move', '2', { timeMs: 20 });
    keyboard.clock.advanceTime(100);

    expect(keyboard.getSnapshot().preview.composingText).toBe('12');
  });

  test('ignores a 300 ms stall while it crosses a key', async () => {
    const keyboard = await createNumericKeyboard();
    keyboard.touchKey('down', '1', { timeMs: 0 });
    keyboard.touchKey('move', '2', { timeMs: 20 });

    keyboard.clock.stallTimers(300);
    keyboard.clock.advanceTime(0);
    keyboard.touchKey('move', '3', { timeMs: 40 });
    keyboard.touchKey('move', '3', { timeMs: 100 });
    keyboard.touchKey('up', '6', { timeMs: 120 });

    expect(keyboard.getText()).toBe('136');
  });

  test('has a trail until it ends', async () => {
    const keyboard = await createNumericKeyboard();
    const pointCounts = [];
    keyboard.controller.swipeTrail.subscribe(trail =>
      pointCounts.push(trail.length),
    );

    keyboard.type('swipe:123');

    expect(pointCounts).toEqual([2, 3, 0]);
  });
});

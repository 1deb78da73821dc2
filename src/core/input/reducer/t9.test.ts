import {
  createTestKeyboard,
  typeScript,
} from '../../../../test/support/testKeyboard';

describe('a pending word', () => {
  test('is the composing text of the field', async () => {
    const keyboard = await createTestKeyboard({ initialText: 'so ' });

    keyboard.type('4663');

    expect(keyboard.editor.buffer.getValue()).toMatchObject({
      text: 'so good',
      composingRange: { start: 3, end: 7 },
    });
  });

  test.each([
    ['is committed by Space', '4663 space', 'good '],
    ['is committed by key 0', '46630', 'good '],
    ['is committed by a long press on a digit', '4663 hold:7', 'good7'],
    ['can be a completion', '8426 space', 'thanks '],
    [
      'without a match is the last matching prefix and the remaining digits',
      '946627 space',
      'whom27 ',
    ],
    ['without a match drops the letters of a completion', '84299', 'tha99'],
    ['without any matching prefix is its digits', '55', '55'],
  ])('%s', async (_, script, expectedText) => {
    expect(await typeScript(script)).toBe(expectedText);
  });

  test('without a match leaves only the Add word chip', async () => {
    const keyboard = await createTestKeyboard();

    keyboard.type('946627');

    expect(keyboard.getSnapshot().strip).toEqual({
      items: [],
      highlightedIndex: null,
      trailingChip: 'addWord',
    });
  });

  test('loses no digit past the maximum word length', async () => {
    const digits = '5'.repeat(100);

    expect(await typeScript(digits)).toBe(digits);
  });
});

describe('the previous word', () => {
  test('moves the highlight but not the order', async () => {
    const keyboard = await createTestKeyboard({ initialText: 'Yes ' });

    keyboard.type('4663');

    expect(keyboard.getCandidates()).toEqual(['good', 'home', 'gone']);
    expect(keyboard.getText()).toBe('Yes home');
  });

  test('is ignored if the preference is off', async () => {
    const options = {
      initialText: 'yes ',
      preferences: { contextPrediction: false },
    };

    expect(await typeScript('4663', options)).toBe('yes good');
  });

  test('leaves the strip empty where no word can start', async () => {
    const keyboard = await createTestKeyboard({ initialText: 'yes 4' });

    expect(keyboard.getSnapshot().strip).toMatchObject({
      items: [],
      trailingChip: null,
    });
  });

  test('predicts the next word', async () => {
    expect(await typeScript('937 select:yes select:home')).toBe('yes home');
  });
});

describe('key 1', () => {
  test.each([
    ['is an apostrophe inside a word', '36618', "don't"],
    ['is an apostrophe after a pause too', '3661 wait 8', "don't"],
    ['is a hyphen inside a word', '935515', 'well-known'],
    ['ends a word that has no mark there', '8426571736753', 'thanks. people'],
    [
      'ends the word once the longer one stops matching',
      '481736753',
      'it. people',
    ],
    ['ends the word when cycled to a comma', '4811 76', 'it, so'],
    [
      'continues the word after a selected apostrophe',
      "3661 select:' 8",
      "don't",
    ],
    [
      'does not turn a selected hyphen into an apostrophe',
      '481 select:- 76',
      'it-so',
    ],
    ['commits a selected mark with the word', '9371 select:! 76', 'yes! so'],
    ['starts a new mark after the timeout', '761 wait 1 wait 1', 'so...'],
  ])('%s', async (_, script, expectedText) => {
    expect(await typeScript(script)).toBe(expectedText);
  });

  test('offers the punctuation of the last committed word’s language', async () => {
    const keyboard = await createTestKeyboard({ languages: ['en', 'es'] });

    keyboard.type('4652 space 1');

    expect(keyboard.getCandidates()).toContain('¿');
  });

  test.each([
    ['first', '', '663', 'good'],
    ['second', '8', '2657', 'thanks'],
  ])(
    'is a letter if the %s tap of a word just missed key 4',
    async (_, keysBefore, keysAfter, expectedText) => {
      const keyboard = await createTestKeyboard();
      const { left, top, width } = keyboard.controller.layout.keys[4];

      keyboard.tapKeys(keysBefore);
      keyboard.playStroke([{ x: left + width / 2, y: top - 1, timeMs: 0 }]);
      keyboard.tapKeys(keysAfter);

      expect(keyboard.getText()).toBe(expectedText);
    },
  );
});

describe('a swipe', () => {
  test.each([
    ['commits the previous swipe', 'swipe:937 swipe:76', 'yes so'],
    ['commits a tapped word', '937 swipe:76', 'yes so'],
    ['follows an opening mark directly', '( swipe:937', '(yes'],
    ['takes Shift', 'shift swipe:937', 'Yes'],
    ['can be extended by taps', 'swipe:48 17', "it's"],
    ['loses one digit to Backspace', 'swipe:937 backspace', 'we'],
  ])('%s', async (_, script, expectedText) => {
    expect(await typeScript(script)).toBe(expectedText);
  });
});

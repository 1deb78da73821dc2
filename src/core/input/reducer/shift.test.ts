import {
  createTestKeyboard,
  typeScript,
} from '../../../../test/support/testKeyboard';

const SENTENCES = { field: { capitalization: 'sentences' } };

describe('Shift', () => {
  test.each([
    ['once capitalises one letter', 'shift 937 space 76', 'Yes so'],
    ['lock capitalises every letter', 'shift shift 937 space 76', 'YES SO'],
    ['is off after a third press', 'shift shift shift 937', 'yes'],
    ['lock covers a completion', 'shift shift 8426', 'THANKS'],
    ['applies to the next letter of a pending word', '46 shift 63', 'goOd'],
    ['skips an apostrophe that has no tap', '366 shift 8', "don'T"],
    ['skips an apostrophe on key 1', '3661 shift 8', "don'T"],
    ['waits for a letter', 'shift ( 937', '(Yes'],
    [
      'lock outlasts a word that is split at key 1',
      'shift shift 481736753 space 76',
      'IT. PEOPLE SO',
    ],
    [
      'applies to a predicted word',
      '937 space shift select:Home 76',
      'yes Home so',
    ],
  ])('%s', async (_, script, expectedText) => {
    expect(await typeScript(script)).toBe(expectedText);
  });

  test.each([
    ['tr', 'shift 494', 'İyi'],
    ['nl', 'shift 457', 'IJs'],
    ['de', 'shift shift 787273', 'STRAẞE'],
  ])(
    'follows the case rules of a word in %s',
    async (language, script, expectedText) => {
      expect(await typeScript(script, { languages: ['en', language] })).toBe(
        expectedText,
      );
    },
  );

  test('capitalises the whole Dutch digraph in multi-tap', async () => {
    expect(await typeScript('mode shift 44457777', { languages: ['nl'] })).toBe(
      'IJs',
    );
  });

  test('offers words that it makes equal only once', async () => {
    const keyboard = await createTestKeyboard({ languages: ['de'] });

    keyboard.type('shift 37736');

    expect(keyboard.getCandidates()).toEqual(['Essen']);
  });
});

describe('automatic capitals', () => {
  test.each([
    ['', 'once'],
    ['¿', 'once'],
    ['Hi. ', 'once'],
    ['"Hi!" ', 'once'],
    ['Hi! 😀 ', 'once'],
    ['Hi\n', 'once'],
    ['Hi ', 'off'],
    ['Hi, ', 'off'],
    ['example.', 'off'],
    ['Fruit, e.g. ', 'off'],
  ])('after %j Shift is %s', async (initialText, expectedShift) => {
    const keyboard = await createTestKeyboard({ ...SENTENCES, initialText });

    expect(keyboard.getSnapshot().shift).toBe(expectedShift);
  });

  test.each([
    ['follow a deferred space', '937 . 76', 'Yes. So'],
    [
      'leave Shift after key 1 a single capital',
      '3661 shift 8 space 76',
      "Don'T so",
    ],
    ['do not follow an apostrophe on key 1', '36618', "Don't"],
    ['apply to a word that is split at key 1', '481736753', 'It. People'],
    ['can be turned off for one word', 'shift shift 937 . 76', 'yes. So'],
    ['resume after Shift lock ends', 'shift 937 shift . 76', 'YES. So'],
  ])('%s', async (_, script, expectedText) => {
    expect(await typeScript(script, SENTENCES)).toBe(expectedText);
  });

  test.each([
    ['words', 'Yes So'],
    ['characters', 'YES SO'],
  ])('follow the field flag for %s', async (capitalization, expectedText) => {
    expect(
      await typeScript('937 space 76', { field: { capitalization } }),
    ).toBe(expectedText);
  });

  test('are off if the preference is off', async () => {
    expect(
      await typeScript('937', {
        ...SENTENCES,
        preferences: { autoCapitalization: false },
      }),
    ).toBe('yes');
  });
});

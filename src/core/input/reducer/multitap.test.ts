import {
  createTestKeyboard,
  typeScript,
} from '../../../../test/support/testKeyboard';
import { saveDiacriticMap } from '../../../../apps/watch/src/store/dictionaryThunks';

const MULTITAP = { preferences: { defaultMode: 'multitap' } };

describe('multi-tap', () => {
  test.each([
    ['cycles the letters of a key', '333', 'f'],
    ['wraps around', '3333', 'd'],
    ['commits on another key', '3344', 'eh'],
    ['commits on the timeout', '33 wait 3', 'ed'],
    ['commits on Shift', '3 shift 3', 'dD'],
    ['commits a letter selected in the strip', '3 select:f 3', 'fd'],
    ['cycles punctuation on key 1', '2111', 'a?'],
    ['treats a swipe as a tap on its first key', 'swipe:23', 'a'],
  ])('%s', async (_, script, expectedText) => {
    expect(await typeScript(script, MULTITAP)).toBe(expectedText);
  });

  test('follows the timeout preference', async () => {
    const preferences = { defaultMode: 'multitap', multitapTimeoutMs: 1500 };

    expect(await typeScript('3 wait 3', { preferences })).toBe('e');
  });

  test('orders base letters, languages by priority, then custom letters, without duplicates', async () => {
    const keyboard = await createTestKeyboard({
      ...MULTITAP,
      languages: ['de', 'pl'],
    });
    keyboard.store.dispatch(
      saveDiacriticMap({
        languageCode: 'de',
        digit: '2',
        characters: ['å', 'ą'],
      }),
    );

    keyboard.type('2');

    expect(keyboard.getCandidates()).toEqual([...'abcäąćå']);
  });

  test('capitalises each language’s letters by its own rules', async () => {
    const keyboard = await createTestKeyboard({
      ...MULTITAP,
      languages: ['en', 'tr'],
    });

    keyboard.type('shift 4');

    expect(keyboard.getCandidates().slice(0, 4)).toEqual([...'GHIİ']);
  });

  test('replaces T9 while no language is installed', async () => {
    const keyboard = await createTestKeyboard({ languages: [] });

    keyboard.type('44 wait 444 wait');

    expect(keyboard.getText()).toBe('hi');
  });

  test('offers to install a language while there is none', async () => {
    const keyboard = await createTestKeyboard({ languages: [] });

    keyboard.type('44 wait 444 wait');

    expect(keyboard.getSnapshot().strip.trailingChip).toBe('installLanguage');
  });

  test('continues the cycle for a tap that a stall delayed past the timeout', async () => {
    const keyboard = await createTestKeyboard(MULTITAP);
    keyboard.type('3');
    keyboard.clock.advanceTime(700);
    const timeMs = keyboard.clock.getTime();

    keyboard.clock.stallTimers(300);
    keyboard.clock.advanceTime(0);
    keyboard.touchKey('down', '3', { timeMs });
    keyboard.touchKey('up', '3', { timeMs });

    expect(keyboard.getText()).toBe('e');
  });

  test('starts a new letter after the timeout even if its timer has not run', async () => {
    const keyboard = await createTestKeyboard(MULTITAP);
    keyboard.type('3');
    keyboard.clock.advanceTime(600);

    keyboard.clock.stallTimers(300);
    keyboard.touchKey('down', '3');
    keyboard.touchKey('up', '3');

    expect(keyboard.getText()).toBe('dd');
  });

  test('does not time out while the key is held', async () => {
    const keyboard = await createTestKeyboard(MULTITAP);
    keyboard.type('3');
    keyboard.clock.advanceTime(700);

    keyboard.pressKey('3', 300);

    expect(keyboard.getText()).toBe('e');
  });
});

describe('the * key', () => {
  test.each([
    ['accents the letter before the cursor', ['fr'], 'cafe', '*', 'café'],
    ['moves on from an accented letter', ['fr'], 'café', '*', 'cafè'],
    ['reads a decomposed letter', ['fr'], 'cafe\u0301', '*', 'cafè'],
    ['returns to the base letter', ['de'], 'a', '**', 'a'],
    ['keeps a capital', ['de'], 'U', '*', 'Ü'],
    ['reaches letters that do not decompose', ['pl'], 'l', '*', 'ł'],
    [
      'borrows accents that the enabled languages lack',
      ['en'],
      'cafe',
      '*',
      'café',
    ],
    ['accents the end of a pending word', ['en', 'de'], '', '76* space', 'sö '],
  ])('%s', async (_, languages, initialText, script, expectedText) => {
    expect(await typeScript(script, { languages, initialText })).toBe(
      expectedText,
    );
  });

  test.each([
    ['in an empty field', '', '*'],
    ['after a digit', '7', '*'],
    ['after a letter without diacritics', 'q', '*'],
    ['on a long press', 'a', 'hold:star'],
  ])('opens the symbol grid %s', async (_, initialText, script) => {
    const keyboard = await createTestKeyboard({ initialText });

    keyboard.type(script);

    expect(keyboard.openedDestinations).toEqual(['symbols']);
    expect(keyboard.getText()).toBe(initialText);
  });
});

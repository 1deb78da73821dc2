import { saveAlias } from '../../apps/watch/src/store/dictionaryThunks';
import {
  createHeadlessKeyboard,
  type HeadlessKeyboardOptions,
} from '../../dev/replay/headlessKeyboard';
import { listEntries } from '../../src/core/dictionary/groupedTable';
import type { LanguageCode } from '../../src/core/languages/languageCodes';
import { getIconCenter } from '../../src/core/touch/hitTest';
import type { KeyId } from '../../src/core/touch/keyboardLayout';
import type { TouchSample } from '../../src/core/touch/touchSample';
import { createPack } from './predictionFixtures';

/** Each list is in descending order of frequency. */
const VOCABULARIES: Partial<Record<LanguageCode, string>> = {
  en: "I a in it it's we so good don't we'll yes home people thanks gone don whom well-known",
  de: 'essen Essen Straße Haus',
  es: 'qué hola',
  fr: "oui l' ami",
  nl: 'ijs',
  pl: 'tak',
  tr: 'iyi',
};

const ENGLISH_BIGRAMS: [string, string, number][] = [['yes', 'home', 0.9]];

function createTestPack(languageCode: LanguageCode) {
  const words = VOCABULARIES[languageCode]?.split(' ') ?? [];
  return createPack(
    Object.fromEntries(words.map((word, index) => [word, 7 - index / 8])),
    {
      languageCode,
      bigrams: languageCode === 'en' ? ENGLISH_BIGRAMS : [],
    },
  );
}

interface TestKeyboardOptions extends Omit<HeadlessKeyboardOptions, 'packs'> {
  languages?: LanguageCode[];
  aliases?: Record<string, string>;
}

/** A headless keyboard with small packs, by default English. */
export async function createTestKeyboard({
  languages = ['en'],
  aliases = {},
  ...options
}: TestKeyboardOptions = {}) {
  const keyboard = await createHeadlessKeyboard({
    packs: languages.map(createTestPack),
    ...options,
  });
  const { controller, store, clock } = keyboard;
  for (const [trigger, replacement] of Object.entries(aliases)) {
    store.dispatch(saveAlias({ trigger, replacement }));
  }

  function typeToken(token: string) {
    const [, command, argument] = /^(\w+):(.+)$/.exec(token) ?? [];
    if (command === 'select') {
      expect(keyboard.getCandidates()).toContain(argument);
      keyboard.selectCandidate(argument);
    } else if (command === 'hold') {
      keyboard.longPressKey(argument as KeyId);
    } else if (command === 'swipe') {
      const centers = [...argument].map(key =>
        getIconCenter(controller.layout, key as KeyId),
      );
      keyboard.playStroke(
        centers.map((center, index) => ({ ...center, timeMs: index * 200 })),
      );
    } else if (token === 'wait') {
      clock.advanceTime(1000);
    } else if (/^[\d*#]+$/.test(token)) {
      keyboard.tapKeys(token);
    } else if (token in controller.layout.keys) {
      keyboard.pressKey(token as KeyId);
    } else {
      controller.insertSymbol(token);
    }
  }

  return {
    ...keyboard,
    /**
     * Runs space-separated tokens: keys to tap ("4663"), a key name ("space"),
     * "select:WORD", "hold:KEY", "swipe:KEYS", "wait" (1 s), or else a symbol.
     */
    type: (script: string) => script.split(' ').forEach(typeToken),
    /** Sends one sample at the centre of `key`, without advancing the clock. */
    touchKey: (
      phase: TouchSample['phase'],
      key: KeyId,
      overrides: Partial<TouchSample> = {},
    ) =>
      controller.handleTouch({
        ...getIconCenter(controller.layout, key),
        phase,
        pointerId: 0,
        timeMs: clock.getTime(),
        ...overrides,
      }),
    getSnapshot: () => controller.snapshot.getValue(),
    getUsageCounts: () =>
      Object.fromEntries(
        listEntries(store.getState().words.table).map(word => [
          word.text,
          word.frequency,
        ]),
      ),
  };
}

/** Returns the field's text after `script`. */
export async function typeScript(
  script: string,
  options?: TestKeyboardOptions,
) {
  const keyboard = await createTestKeyboard(options);
  keyboard.type(script);
  return keyboard.getText();
}

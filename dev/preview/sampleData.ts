import type { WatchData } from '../../apps/watch/src/runtime/watchData';
import {
  addWord,
  saveAlias,
  saveDiacriticMap,
} from '../../apps/watch/src/store/dictionaryThunks';
import { wordHidden } from '../../apps/watch/src/store/hiddenWordsSlice';
import { languageToggled } from '../../apps/watch/src/store/languagesSlice';
import { emojiUsed } from '../../apps/watch/src/store/recentsSlice';
import { setupCompleted } from '../../apps/watch/src/store/setupSlice';
import type { AliasInput } from '../../src/core/dictionary/aliases';
import type { WordInput } from '../../src/core/dictionary/userWords';

const SAMPLE_WORDS: WordInput[] = [
  { text: 'Nonet', target: 'personal' },
  { text: 'parkrun', target: 'en' },
  { text: 'hangry', target: 'en' },
  { text: 'Späti', target: 'de' },
  { text: 'Okonomiyaki', target: 'personal' },
];

const SAMPLE_ALIASES: AliasInput[] = [
  { trigger: 'omw', replacement: 'On my way!' },
  { trigger: 'xd', replacement: 'xD' },
];

const SAMPLE_EMOJIS = ['🙏', '😂', '👍', '❤️'];

export async function loadEnglishData({
  store,
  packLibrary,
}: WatchData): Promise<void> {
  await packLibrary.installBundledPack('en');
  store.dispatch(setupCompleted());
}

export async function loadSampleData(watchData: WatchData): Promise<void> {
  const { store, packLibrary } = watchData;
  await loadEnglishData(watchData);
  await packLibrary.installBundledPack('de');
  await packLibrary.installBundledPack('fr');
  store.dispatch(languageToggled('fr'));
  SAMPLE_WORDS.forEach(word => store.dispatch(addWord(word)));
  SAMPLE_ALIASES.forEach(alias => store.dispatch(saveAlias(alias)));
  SAMPLE_EMOJIS.forEach(emoji => store.dispatch(emojiUsed(emoji)));
  store.dispatch(wordHidden('hoof'));
  store.dispatch(
    saveDiacriticMap({
      languageCode: 'en',
      digit: '3',
      characters: ['é', 'è', 'ê'],
    }),
  );
}

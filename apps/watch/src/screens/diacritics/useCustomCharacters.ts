import {
  getCustomCharacters,
  type DiacriticMap,
} from '../../../../../src/core/dictionary/diacritics';
import { saveDiacriticMap } from '../../store/dictionaryThunks';
import { useWatchDispatch, useWatchSelector } from '../../store/hooks';

interface CustomCharacters {
  characters: string[];
  saveCharacters: (characters: string[]) => void;
}

export function useCustomCharacters({
  languageCode,
  digit,
}: Omit<DiacriticMap, 'characters'>): CustomCharacters {
  const dispatch = useWatchDispatch();
  const diacritics = useWatchSelector(state => state.diacritics.entries);
  return {
    characters: getCustomCharacters(diacritics, languageCode, digit),
    saveCharacters: characters =>
      dispatch(saveDiacriticMap({ languageCode, digit, characters })),
  };
}

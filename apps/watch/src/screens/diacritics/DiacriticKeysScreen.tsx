import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCustomCharacters } from '../../../../../src/core/dictionary/diacritics';
import {
  LETTER_DIGITS,
  type LetterDigit,
} from '../../../../../src/core/languages/digitKey';
import { getLanguage } from '../../../../../src/core/languages/languages';
import { Row } from '../../components/Row';
import { ScalingList } from '../../components/ScalingList';
import type { ScreenProps } from '../../navigation/routes';
import { useWatchSelector } from '../../store/hooks';

export function DiacriticKeysScreen({
  navigation,
  route,
}: ScreenProps<'DiacriticKeys'>): ReactElement {
  const { languageCode } = route.params;
  const { t } = useTranslation();
  const diacritics = useWatchSelector(state => state.diacritics.entries);
  const { name, keyMap } = getLanguage(languageCode);

  function renderKey(digit: LetterDigit): ReactElement {
    const characters = getCustomCharacters(diacritics, languageCode, digit);
    return (
      <Row
        key={digit}
        aria-label={[
          t('settings.diacritics.key', { digit }),
          ...keyMap[digit],
          ...characters,
        ].join(', ')}
        icon={`numeric-${digit}`}
        accent="violet"
        label={keyMap[digit].join(' ')}
        detail={characters.length > 0 ? `+ ${characters.join(' ')}` : undefined}
        onPress={() =>
          navigation.navigate('DiacriticPicker', { languageCode, digit })
        }
      />
    );
  }

  return (
    <ScalingList title={name} items={LETTER_DIGITS} renderItem={renderKey} />
  );
}

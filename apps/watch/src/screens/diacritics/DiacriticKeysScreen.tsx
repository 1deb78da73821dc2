import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../../src/components/AppText';
import { getCustomCharacters } from '../../../../../src/core/dictionary/diacritics';
import {
  LETTER_DIGITS,
  type LetterDigit,
} from '../../../../../src/core/languages/digitKey';
import { getLanguage } from '../../../../../src/core/languages/languages';
import { darkColors } from '../../../../../src/theme/colors';
import { spacing } from '../../../../../src/theme/spacing';
import { fonts } from '../../../../../src/theme/typography';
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
        leading={<AppText style={styles.digit}>{digit}</AppText>}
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

const styles = StyleSheet.create({
  digit: {
    paddingHorizontal: spacing.xs,
    fontFamily: fonts.semiBold,
    fontSize: 20,
    color: darkColors.accents.violet,
  },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCustomCharacters } from '../../../../../src/core/dictionary/diacritics';
import { LETTER_DIGITS } from '../../../../../src/core/languages/digitKey';
import { getLanguage } from '../../../../../src/core/languages/languages';
import { Row } from '../../components/Row';
import { ScalingList } from '../../components/ScalingList';
import type { ScreenProps } from '../../navigation/routes';
import { useWatchSelector } from '../../store/hooks';
import type { InstalledLanguage } from '../../store/languagesSlice';
import { NoLanguagesView } from '../languages/NoLanguagesView';

export function DiacriticsScreen({
  navigation,
}: ScreenProps<'Diacritics'>): ReactElement {
  const { t } = useTranslation();
  const languages = useWatchSelector(state => state.languages.installed);
  const diacritics = useWatchSelector(state => state.diacritics.entries);
  const title = t('settings.diacritics.title');

  function renderLanguage({ code }: InstalledLanguage): ReactElement {
    const characters = LETTER_DIGITS.flatMap(digit =>
      getCustomCharacters(diacritics, code, digit),
    );
    return (
      <Row
        key={code}
        label={getLanguage(code).name}
        detail={characters.join(' ') || t('settings.diacritics.empty')}
        maxLineCount={2}
        onPress={() =>
          navigation.navigate('DiacriticKeys', { languageCode: code })
        }
      />
    );
  }

  return languages.length === 0 ? (
    <NoLanguagesView screenTitle={title} />
  ) : (
    <ScalingList title={title} items={languages} renderItem={renderLanguage} />
  );
}

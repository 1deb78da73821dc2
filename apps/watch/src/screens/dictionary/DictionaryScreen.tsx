import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { searchWords } from '../../../../../src/core/dictionary/textSearch';
import { getWordId } from '../../../../../src/core/dictionary/wordTable';
import { formatWordTarget } from '../../../../../src/localization/formatters';
import { IconButton } from '../../components/IconButton';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { StatusView } from '../../components/StatusView';
import type { ScreenProps } from '../../navigation/routes';
import { useWatchSelector } from '../../store/hooks';
import { selectUserWords } from '../../store/selectors';
import { SearchableList } from '../common/SearchableList';

export function DictionaryScreen({
  navigation,
}: ScreenProps<'Dictionary'>): ReactElement {
  const { t } = useTranslation();
  const words = useWatchSelector(selectUserWords);
  const hasHiddenWords = useWatchSelector(
    state => state.hiddenWords.entries.length > 0,
  );
  const openEmptyForm = (): void => navigation.navigate('WordForm', {});
  const hiddenWordsAction = {
    label: t('settings.hiddenWords.title'),
    onPress: () => navigation.navigate('HiddenWords'),
  };

  if (words.length === 0) {
    return (
      <StatusView
        screenTitle={t('settings.dictionary.title')}
        icon="book-open-variant"
        accent="green"
        title={t('settings.dictionary.empty')}
        message={t('settings.dictionary.emptyHint')}
        action={{ label: t('common.add'), onPress: openEmptyForm }}
      >
        {hasHiddenWords && <PillButton {...hiddenWordsAction} />}
      </StatusView>
    );
  }
  return (
    <SearchableList
      title={t('settings.dictionary.title')}
      entries={words}
      searchEntries={searchWords}
      renderEntry={word => (
        <Row
          key={getWordId(word)}
          label={word.text}
          detail={formatWordTarget(word.source, t)}
          onPress={() => navigation.navigate('WordForm', { word })}
        />
      )}
      onAdd={openEmptyForm}
      extraButton={<IconButton icon="eye-off-outline" {...hiddenWordsAction} />}
    />
  );
}

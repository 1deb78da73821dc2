import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { searchAliases } from '../../../../../src/core/dictionary/textSearch';
import { Row } from '../../components/Row';
import { StatusView } from '../../components/StatusView';
import type { ScreenProps } from '../../navigation/routes';
import { useWatchSelector } from '../../store/hooks';
import { SearchableList } from '../common/SearchableList';

export function AliasesScreen({
  navigation,
}: ScreenProps<'Aliases'>): ReactElement {
  const { t } = useTranslation();
  const aliases = useWatchSelector(state => state.aliases.entries);
  const openEmptyForm = (): void => navigation.navigate('AliasForm', {});

  if (aliases.length === 0) {
    return (
      <StatusView
        screenTitle={t('settings.aliases.title')}
        icon="lightning-bolt"
        accent="amber"
        title={t('settings.aliases.empty')}
        message={t('settings.aliases.emptyHint')}
        action={{ label: t('common.add'), onPress: openEmptyForm }}
      />
    );
  }
  return (
    <SearchableList
      title={t('settings.aliases.title')}
      entries={aliases}
      searchEntries={searchAliases}
      renderEntry={alias => (
        <Row
          key={alias.trigger}
          label={alias.trigger}
          detail={alias.replacement}
          maxLineCount={2}
          onPress={() => navigation.navigate('AliasForm', { alias })}
        />
      )}
      onAdd={openEmptyForm}
    />
  );
}

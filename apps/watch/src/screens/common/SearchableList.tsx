import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../../../src/components/Icon';
import type { TextSearch } from '../../../../../src/core/dictionary/textSearch';
import { darkColors } from '../../../../../src/theme/colors';
import { ControlGroup } from '../../components/ControlGroup';
import { IconButton } from '../../components/IconButton';
import { Paragraph } from '../../components/Paragraph';
import { Row } from '../../components/Row';
import { ScalingList } from '../../components/ScalingList';
import { useDialogs } from '../../navigation/useDialogs';

interface SearchableListProps<Entry> {
  title: string;
  entries: readonly Entry[];
  searchEntries: TextSearch<Entry>;
  renderEntry: (entry: Entry) => ReactElement;
  onAdd: () => void;
  /** An `IconButton` beside Search and Add. */
  extraButton?: ReactNode;
}

/** Search and Add are above the entries, because the end can be thousands of rows away. */
export function SearchableList<Entry>({
  title,
  entries,
  searchEntries,
  renderEntry,
  onAdd,
  extraButton,
}: SearchableListProps<Entry>): ReactElement {
  const { t } = useTranslation();
  const { showKeyboard } = useDialogs();
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => searchEntries(entries, query),
    [searchEntries, entries, query],
  );

  function startSearch(): void {
    showKeyboard({
      kind: 'word',
      placeholder: t('common.search'),
      action: 'search',
      onChangeText: setQuery,
      onSubmit: setQuery,
    });
  }

  return (
    <ScalingList title={title} items={matches} renderItem={renderEntry}>
      {query.trim() === '' ? (
        <ControlGroup>
          <IconButton
            icon="magnify"
            label={t('common.search')}
            onPress={startSearch}
          />
          <IconButton
            icon="plus"
            label={t('common.add')}
            variant="primary"
            onPress={onAdd}
          />
          {extraButton}
        </ControlGroup>
      ) : (
        <Row
          aria-label={t('settings.search.clear', { query })}
          icon="magnify"
          label={query}
          variant="tinted"
          trailing={<Icon name="close" size={20} color={darkColors.text} />}
          onPress={() => setQuery('')}
        />
      )}
      {matches.length === 0 && (
        <Paragraph variant="heading">
          {t('settings.search.noMatches')}
        </Paragraph>
      )}
    </ScalingList>
  );
}

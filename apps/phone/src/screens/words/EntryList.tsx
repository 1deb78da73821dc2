import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Alias } from '../../../../../src/core/dictionary/aliases';
import type { WordInput } from '../../../../../src/core/dictionary/userWords';
import {
  getListWordId,
  type WordList,
} from '../../../../../src/core/wordList/wordList';
import { formatWordTarget } from '../../../../../src/localization/formatters';
import { spacing } from '../../../../../src/theme/spacing';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { VirtualRowList } from '../../components/VirtualRowList';
import { usePhoneNavigation, type EntryKind } from '../../navigation/routes';
import { usePhoneSelector } from '../../store/hooks';
import { EntryListHeader } from './EntryListHeader';

interface EntryRowProps {
  title: string;
  subtitle: string;
  onEdit: () => void;
  onDelete: () => void;
}

function EntryRow({
  title,
  subtitle,
  onEdit,
  onDelete,
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.editTarget}>
        <ListRow title={title} subtitle={subtitle} onPress={onEdit} />
      </View>
      <IconButton
        icon="trash-can-outline"
        label={t('phone.words.delete', { name: title })}
        onPress={onDelete}
      />
    </View>
  );
}

interface EntryListProps {
  kind: EntryKind;
  onDelete: (name: string, entries: WordList) => void;
}

export function EntryList({ kind, onDelete }: EntryListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = usePhoneNavigation();
  const entries = usePhoneSelector(state => state.unsentList[kind]);

  function renderWord(word: WordInput): ReactElement {
    return (
      <EntryRow
        title={word.text}
        subtitle={formatWordTarget(word.target, t)}
        onEdit={() => navigation.navigate('WordForm', { word })}
        onDelete={() => onDelete(word.text, { words: [word], aliases: [] })}
      />
    );
  }

  function renderAlias(alias: Alias): ReactElement {
    return (
      <EntryRow
        title={alias.trigger}
        subtitle={alias.replacement}
        onEdit={() => navigation.navigate('AliasForm', { alias })}
        onDelete={() =>
          onDelete(alias.trigger, { words: [], aliases: [alias] })
        }
      />
    );
  }

  return (
    <VirtualRowList<WordInput | Alias>
      items={entries}
      getKey={entry =>
        'trigger' in entry ? entry.trigger : getListWordId(entry)
      }
      renderRow={entry =>
        'trigger' in entry ? renderAlias(entry) : renderWord(entry)
      }
    >
      <EntryListHeader kind={kind} />
    </VirtualRowList>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs },
  editTarget: { flex: 1 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../../src/theme/spacing';
import { Button } from '../../components/Button';
import { SectionTitle } from '../../components/SectionTitle';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StateCard } from '../../components/StateCard';
import { ConnectionNotice } from '../../components/transfer/ConnectionNotice';
import { usePhoneNavigation, type EntryKind } from '../../navigation/routes';
import { usePhoneSelector } from '../../store/hooks';

const ENTRY_KINDS = ['words', 'aliases'] as const;

const KIND_DETAILS = {
  words: {
    icon: 'book-open-variant',
    accent: 'green',
    formRoute: 'WordForm',
    addLabelKey: 'phone.words.addWord',
  },
  aliases: {
    icon: 'lightning-bolt',
    accent: 'amber',
    formRoute: 'AliasForm',
    addLabelKey: 'phone.words.addAlias',
  },
} as const;

interface EntryListHeaderProps {
  kind: EntryKind;
}

export function EntryListHeader({ kind }: EntryListHeaderProps): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = usePhoneNavigation();
  const unsentList = usePhoneSelector(state => state.unsentList);
  const { icon, accent, formRoute, addLabelKey } = KIND_DETAILS[kind];
  const isEmpty = unsentList[kind].length === 0;

  const segments = ENTRY_KINDS.map(value => {
    const name = t(`phone.words.${value}`);
    const count = unsentList[value].length;
    return {
      value,
      label:
        count > 0 ? `${name} · ${count.toLocaleString(i18n.language)}` : name,
    };
  });
  const actions = (
    <View style={styles.actions}>
      <Button
        variant={isEmpty ? 'primary' : 'tonal'}
        isCompact
        icon="plus"
        label={t(addLabelKey)}
        onPress={() => navigation.navigate(formRoute, {})}
        style={styles.action}
      />
      <Button
        variant="tonal"
        isCompact
        icon="file-import-outline"
        label={t('phone.import.action')}
        onPress={() => navigation.navigate('Import')}
        style={styles.action}
      />
    </View>
  );

  return (
    <>
      {unsentList.transfer && <ConnectionNotice />}
      <SegmentedControl
        segments={segments}
        selectedValue={kind}
        onSelect={value => navigation.setParams({ kind: value })}
      />
      {isEmpty ? (
        <StateCard
          icon={icon}
          accent={accent}
          title={t(`phone.words.${kind}Empty`)}
          message={t(`phone.words.${kind}EmptyHint`)}
        >
          {actions}
        </StateCard>
      ) : (
        <>
          {actions}
          <SectionTitle title={t('phone.words.unsentSection')} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});

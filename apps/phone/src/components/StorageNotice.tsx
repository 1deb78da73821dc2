import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { storageProblemsDismissed } from '../../../../src/persistence/storageStatusSlice';
import { spacing } from '../../../../src/theme/spacing';
import { usePhoneDispatch, usePhoneSelector } from '../store/hooks';
import { Notice } from './Notice';

export function StorageNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = usePhoneDispatch();
  const { hasInvalidData, hasWriteFailure } = usePhoneSelector(
    state => state.storageStatus,
  );
  if (!hasInvalidData && !hasWriteFailure) {
    return null;
  }
  const problem = hasWriteFailure ? 'writeFailure' : 'invalidData';
  return (
    <View style={styles.container}>
      <Notice
        icon="database-alert-outline"
        accent="red"
        title={t(`phone.storage.${problem}`)}
        message={t(`phone.storage.${problem}Hint`)}
        onDismiss={() => dispatch(storageProblemsDismissed())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});

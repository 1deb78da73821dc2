import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../src/theme/spacing';
import { useWatchScreen } from '../components/useWatchScreen';
import { ToolbarChip, type ToolbarChipProps } from './ToolbarChip';

interface ToolbarProps {
  action: ToolbarChipProps;
  onBack: () => void;
}

/** Back and one other action, at the top of a list. */
export function Toolbar({ action, onBack }: ToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { shape } = useWatchScreen();
  return (
    <View style={[styles.toolbar, shape === 'round' && styles.round]}>
      <ToolbarChip
        icon="arrow-left"
        label={t('common.back')}
        onPress={onBack}
      />
      <ToolbarChip {...action} variant="tinted" />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: spacing.xs,
    marginBottom: spacing.xs / 2,
  },
  // Clears the rim.
  round: { marginTop: '5%', marginHorizontal: '16%' },
});

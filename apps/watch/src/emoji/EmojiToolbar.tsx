import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { darkColors } from '../../../../src/theme/colors';
import { PanelToolbar } from '../keyboard/panels/PanelToolbar';
import { ToolbarButton } from '../keyboard/panels/ToolbarButton';

interface EmojiToolbarProps {
  onBack: () => void;
  onOpenCategories: () => void;
  onBackspace: () => void;
}

export function EmojiToolbar({
  onBack,
  onOpenCategories,
  onBackspace,
}: EmojiToolbarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PanelToolbar>
      <ToolbarButton
        testID="panel-back"
        icon="keyboard-outline"
        label={t('common.back')}
        onPress={onBack}
      />
      <ToolbarButton
        testID="emoji-categories"
        icon="shape-outline"
        label={t('emoji.categoriesTitle')}
        color={darkColors.primaryText}
        onPress={onOpenCategories}
      />
      <ToolbarButton
        testID="emoji-backspace"
        icon="backspace-outline"
        label={t('keyboard.keys.backspace')}
        repeatsWhileHeld
        onPress={onBackspace}
      />
    </PanelToolbar>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconCircle } from '../../../../src/components/IconCircle';
import { spacing } from '../../../../src/theme/spacing';
import { usePalette } from '../hooks/usePalette';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { ListRow, ROW_ICON_SIZE } from './ListRow';
import type { StateMessageProps } from './StateMessage';

interface NoticeProps extends StateMessageProps {
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
  onDismiss?: () => void;
  children?: ReactNode;
}

/** A card that reports a condition without blocking the screen. */
export function Notice({
  icon,
  accent,
  title,
  message,
  action,
  onDismiss,
  children,
}: NoticeProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Card aria-live="polite">
      <ListRow
        title={title}
        subtitle={message}
        leading={
          <IconCircle
            name={icon}
            size={ROW_ICON_SIZE}
            color={palette.accents[accent]}
          />
        }
        trailing={
          onDismiss && (
            <IconButton
              icon="close"
              label={t('phone.dismiss')}
              onPress={onDismiss}
              isTrailing
            />
          )
        }
      >
        {children}
      </ListRow>
      {action && (
        <Button {...action} variant="tonal" isCompact style={styles.action} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});

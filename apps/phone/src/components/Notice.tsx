import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../../src/theme/spacing';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { RowIcon } from './RowIcon';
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
  return (
    <Card aria-live="polite">
      <ListRow
        title={title}
        subtitle={message}
        leading={<RowIcon icon={icon} accent={accent} />}
        isTopAligned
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

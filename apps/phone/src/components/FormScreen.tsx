import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

interface FormScreenProps<Values extends FieldValues> {
  title: string;
  headerAction?: ReactNode;
  control: Control<Values>;
  /** Defaults to Save. */
  submitLabel?: string;
  onSubmit: () => void;
  dialog?: ReactNode;
  children: ReactNode;
}

/** Goes back after a successful submit, and asks before discarding changes. */
export function FormScreen<Values extends FieldValues>({
  title,
  headerAction,
  control,
  submitLabel,
  onSubmit,
  dialog,
  children,
}: FormScreenProps<Values>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitSuccessful } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isDirty && !isSubmitSuccessful && !dialog, ({ data }) =>
    setBlockedAction(data.action),
  );
  useEffect(() => {
    if (isSubmitSuccessful) {
      navigation.goBack();
    }
  }, [isSubmitSuccessful, navigation]);

  const discardDialog = blockedAction && (
    <Dialog
      icon="pencil-off-outline"
      accent="amber"
      title={t('phone.words.discardTitle')}
      action={{
        label: t('phone.words.discard'),
        variant: 'destructive',
        onPress: () => navigation.dispatch(blockedAction),
      }}
      dismissLabel={t('phone.words.keepEditing')}
      onDismiss={() => setBlockedAction(null)}
    />
  );

  return (
    <Screen
      title={title}
      headerAction={headerAction}
      footer={
        <Button label={submitLabel ?? t('common.save')} onPress={onSubmit} />
      }
      dialog={discardDialog ?? dialog}
    >
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

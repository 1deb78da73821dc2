import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequiredContext } from '../../../../src/hooks/useRequiredContext';
import {
  Confirmation,
  type ConfirmationProps,
} from '../components/Confirmation';
import { StatusView, type StatusViewProps } from '../components/StatusView';
import { TextEntry } from '../keyboard/TextEntry';
import { DialogContentContext } from './DialogScreen';
import { useWatchNavigation } from './routes';

export type KeyboardDialogProps = Omit<
  ComponentProps<typeof TextEntry>,
  'onBack'
>;

/** Except for `showDialog`, each closes its dialog before it calls back. */
interface Dialogs {
  showDialog: (content: ReactElement) => void;
  closeDialog: () => void;
  showConfirmation: (props: Omit<ConfirmationProps, 'onCancel'>) => void;
  /** `action` defaults to Done. */
  showStatus: (props: StatusViewProps) => void;
  showKeyboard: (props: KeyboardDialogProps) => void;
}

export function useDialogs(): Dialogs {
  const { t } = useTranslation();
  const navigation = useWatchNavigation();
  const contentRef = useRequiredContext(DialogContentContext);
  const closeDialog = (): void => navigation.goBack();

  function showDialog(
    content: ReactElement,
    routeName: 'Dialog' | 'Keyboard' = 'Dialog',
  ): void {
    contentRef.current = content;
    navigation.push(routeName);
  }

  function closeBefore<Arguments extends unknown[]>(
    callback: (...args: Arguments) => void,
  ): (...args: Arguments) => void {
    return (...args) => {
      closeDialog();
      callback(...args);
    };
  }

  return {
    showDialog,
    closeDialog,
    showConfirmation: ({ onConfirm, alternative, ...props }) =>
      showDialog(
        <Confirmation
          {...props}
          alternative={
            alternative && {
              ...alternative,
              onPress: closeBefore(alternative.onPress),
            }
          }
          onConfirm={closeBefore(onConfirm)}
          onCancel={closeDialog}
        />,
      ),
    showStatus: ({ action, ...props }) =>
      showDialog(
        <StatusView
          {...props}
          action={
            action
              ? { ...action, onPress: closeBefore(action.onPress) }
              : { label: t('common.done'), onPress: closeDialog }
          }
        />,
      ),
    showKeyboard: ({ onSubmit, ...props }) =>
      showDialog(
        <TextEntry
          {...props}
          onSubmit={closeBefore(onSubmit)}
          onBack={closeDialog}
        />,
        'Keyboard',
      ),
  };
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Paragraph } from '../../components/Paragraph';
import { Row, type RowProps } from '../../components/Row';
import {
  useDialogs,
  type KeyboardDialogProps,
} from '../../navigation/useDialogs';

const SECRET_MASK = '••••••••';

interface TextFieldRowProps
  extends Pick<RowProps, 'label' | 'variant'>,
    Pick<KeyboardDialogProps, 'kind'> {
  value: string;
  /** Shows `value` only while it is being edited. */
  isSecret?: boolean;
  errorMessage?: string;
  /** Called on every edit, so that leaving the keyboard loses nothing. */
  onChangeText: (text: string) => void;
  onSubmit?: (text: string) => void;
}

/** A field that types with Nonet's own keyboard, even before that is the system keyboard. */
export function TextFieldRow({
  label,
  variant,
  kind,
  value,
  isSecret,
  errorMessage,
  onChangeText,
  onSubmit = onChangeText,
}: TextFieldRowProps): ReactElement {
  const { t } = useTranslation();
  const { showKeyboard } = useDialogs();
  const isEmpty = value.trim() === '';
  const visibleValue = isSecret ? SECRET_MASK : value;

  return (
    <>
      <Row
        aria-label={isEmpty ? label : `${label}, ${visibleValue}`}
        icon="pencil-outline"
        label={isEmpty ? label : visibleValue}
        detail={isEmpty ? t('settings.form.tapToType') : label}
        maxLineCount={3}
        variant={errorMessage ? 'destructive' : variant}
        onPress={() =>
          showKeyboard({
            kind,
            initialText: value,
            placeholder: label,
            onChangeText,
            onSubmit,
          })
        }
      />
      {errorMessage !== undefined && (
        <Paragraph variant="error">{errorMessage}</Paragraph>
      )}
    </>
  );
}

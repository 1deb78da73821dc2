import { useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { spacing } from '../../../../src/theme/spacing';
import {
  MAX_FONT_SCALE,
  phoneTypography,
} from '../../../../src/theme/typography';
import { usePalette } from '../hooks/usePalette';
import { PhoneText } from './PhoneText';

interface TextFieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
}

/** A labelled form field that shows its validation error. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const palette = usePalette();
  const {
    field,
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? palette.accents.blue : palette.border;
  return (
    <View style={styles.field}>
      <PhoneText variant="smallLabel" color="textSecondary">
        {label}
      </PhoneText>
      <TextInput
        {...inputProps}
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            color: palette.text,
            backgroundColor: palette.surfaceMuted,
            borderColor: error ? palette.error : validBorderColor,
          },
        ]}
      />
      {error && (
        <PhoneText role="alert" variant="secondary" color="error">
          {error.message}
        </PhoneText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    ...phoneTypography.body,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: 14,
    borderWidth: 2,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});

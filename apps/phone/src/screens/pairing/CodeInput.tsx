import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { PAIRING_CODE_LENGTH } from '../../../../../src/core/link/pairingCode';
import { PhoneText } from '../../components/PhoneText';
import { usePalette } from '../../hooks/usePalette';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  isReadOnly: boolean;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

/** One box per digit, below an invisible field that receives typed and pasted text. */
export function CodeInput({
  code,
  hasError,
  isReadOnly,
  onChange,
  onSubmit,
}: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderColor(index: number): string {
    if (hasError) {
      return palette.error;
    }
    return isFocused && index === code.length
      ? palette.accents.blue
      : palette.border;
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: PAIRING_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              {
                borderColor: getBorderColor(index),
                backgroundColor: palette.surfaceMuted,
              },
            ]}
          >
            <PhoneText variant="title">{code[index]}</PhoneText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('phone.pair.codeLabel')}
        value={code}
        onChangeText={text =>
          onChange(text.replace(/\D/g, '').slice(0, PAIRING_CODE_LENGTH))
        }
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={onSubmit}
        readOnly={isReadOnly}
        inputMode="numeric"
        autoComplete="off"
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 6 },
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 2,
  },
  // Android hides a view whose opacity is 0 from accessibility services.
  input: { position: 'absolute', inset: 0, opacity: 0.01, fontSize: 1 },
});

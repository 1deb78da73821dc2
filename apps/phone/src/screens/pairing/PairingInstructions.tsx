import type { ReactElement } from 'react';
import { Trans } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../../src/components/AppText';
import { Logo } from '../../../../../src/components/Logo';
import { darkColors } from '../../../../../src/theme/colors';
import { fonts } from '../../../../../src/theme/typography';
import { PhoneText } from '../../components/PhoneText';
import { WatchFace } from '../../components/WatchFace';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';

/** The illustration is hidden while the keyboard is open, so that the code field stays in view. */
export function PairingInstructions(): ReactElement {
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <>
      {!isKeyboardVisible && (
        <View aria-hidden>
          <WatchFace size={136}>
            <Logo size={32} />
            <AppText allowFontScaling={false} style={styles.maskedCode}>
              ••• •••
            </AppText>
          </WatchFace>
        </View>
      )}
      <PhoneText color="textSecondary" isCentered>
        <Trans
          i18nKey="phone.pair.instructions"
          components={{ b: <PhoneText variant="label" /> }}
        />
      </PhoneText>
    </>
  );
}

const styles = StyleSheet.create({
  maskedCode: {
    fontFamily: fonts.bold,
    fontSize: 28,
    letterSpacing: 1,
    color: darkColors.text,
  },
});

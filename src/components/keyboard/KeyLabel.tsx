import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors } from '../../theme/colors';
import { fonts } from '../../theme/typography';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import type { KeyLabelContent } from './keyAppearance';

const DIGIT_FONT_SIZE = 9;
const LINE_HEIGHT_RATIO = 1.25;

interface KeyLabelProps {
  content: KeyLabelContent;
  scale: number;
}

export function KeyLabel({ content, scale }: KeyLabelProps): ReactElement {
  const { color = darkColors.text } = content;
  const size = content.size * scale;
  if ('icon' in content) {
    return <Icon name={content.icon} size={size} color={color} />;
  }
  const digitSize = DIGIT_FONT_SIZE * scale;
  return (
    <>
      {content.digit !== undefined && (
        <AppText
          allowFontScaling={false}
          style={[styles.digit, { fontSize: digitSize, lineHeight: digitSize }]}
        >
          {content.digit}
        </AppText>
      )}
      <AppText
        allowFontScaling={false}
        style={[
          styles.text,
          { color, fontSize: size, lineHeight: size * LINE_HEIGHT_RATIO },
        ]}
      >
        {content.text}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  digit: { color: darkColors.textSecondary, fontFamily: fonts.medium },
  text: { fontFamily: fonts.semiBold },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../../src/components/AppText';
import { darkColors } from '../../../../../src/theme/colors';
import { watchTypography } from '../../../../../src/theme/typography';
import { HEADING_HEIGHT } from './gridRows';

interface GridHeadingProps {
  title: string;
}

export function GridHeading({ title }: GridHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    height: HEADING_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { ...watchTypography.secondary, color: darkColors.textSecondary },
});

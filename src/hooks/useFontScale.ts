import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../theme/typography';

/** Returns the number of dp per sp that `AppText` applies. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

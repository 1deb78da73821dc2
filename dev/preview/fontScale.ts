import { Dimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../src/theme/typography';

const INTER_X_HEIGHT_RATIO = 0.546;

/** The elements that set `allowFontScaling` to false. */
const UNSCALED_SELECTOR =
  '[aria-hidden], [data-testid="keyboard-grid"] *, [data-testid="ring-value"], [data-testid="pairing-code"]';

/** Stands in for Android's font scale, which browsers lack. The app reads it until the window is resized. */
export function applyFontScale(fontScale: number): void {
  const style = document.createElement('style');
  style.textContent = `.device-screen :is([dir], input):not(${UNSCALED_SELECTOR}) {
    font-size-adjust: ${
      INTER_X_HEIGHT_RATIO * Math.min(fontScale, MAX_FONT_SCALE)
    } !important;
  }`;
  document.head.append(style);
  Object.assign(Dimensions.get('window'), { fontScale });
}

import type { WatchScreen } from '../../../../src/core/device/watchHardware';

/** In dp. */
export const ROW_RADIUS = 26;

const LIST_INSET_RATIOS = { round: 0.06, square: 0.045 };
const RIM_CLEARANCE_DP = 4;
/** A taller row, such as a paragraph, is scaled by the part that is nearest to the centre. */
const MAX_FITTED_HEIGHT_RATIO = 0.36;
const SAMPLE_COUNT = 8;
const SCALE_STEP = 0.01;
const MIN_SCALE = 0.64;

/** The extent of a row within the list's content, in dp. */
interface RowFrame {
  top: number;
  height: number;
}

export interface RimKeyframe {
  scrollOffset: number;
  scale: number;
  translateY: number;
}

/** Returns the horizontal padding of a list in dp. */
export function getListInset(screen: WatchScreen): number {
  return Math.round(screen.width * LIST_INSET_RATIOS[screen.shape]);
}

/** `edgeDistance` is from the screen's centre to the row's inner edge, which stays fixed. */
function findFittingScale(
  screen: WatchScreen,
  rowHeight: number,
  edgeDistance: number,
): number {
  const cornerRadius = Math.min(ROW_RADIUS, rowHeight / 2);
  const cornerX = screen.width / 2 - getListInset(screen) - cornerRadius;
  const cornerY = rowHeight - cornerRadius;
  for (let scale = 1; scale > MIN_SCALE; scale -= SCALE_STEP) {
    const outerRadius =
      Math.hypot(scale * cornerX, edgeDistance + scale * cornerY) +
      scale * cornerRadius;
    if (outerRadius <= screen.width / 2 - RIM_CLEARANCE_DP) {
      return scale;
    }
  }
  return MIN_SCALE;
}

/**
 * Returns keyframes, by ascending `scrollOffset`, that shrink a row just enough
 * to keep it inside a round screen, down to `MIN_SCALE`.
 */
export function computeRimKeyframes(
  screen: WatchScreen,
  row: RowFrame,
): RimKeyframe[] {
  const screenRadius = screen.height / 2;
  const fittedHeight = Math.min(
    row.height,
    screen.height * MAX_FITTED_HEIGHT_RATIO,
  );
  const sampleSpacing = (screenRadius + fittedHeight / 2) / SAMPLE_COUNT;
  const keyframes: RimKeyframe[] = [];
  for (let sample = 1; sample <= SAMPLE_COUNT; sample++) {
    const edgeDistance = sample * sampleSpacing - fittedHeight / 2;
    const scale = findFittingScale(screen, fittedHeight, edgeDistance);

    const edgeShift = ((1 - scale) * row.height) / 2;
    keyframes.unshift({
      scrollOffset: row.top - screenRadius - edgeDistance,
      translateY: -edgeShift,
      scale,
    });
    keyframes.push({
      scrollOffset: row.top + row.height - screenRadius + edgeDistance,
      translateY: edgeShift,
      scale,
    });
  }
  return keyframes;
}

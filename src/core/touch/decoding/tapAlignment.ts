import type { GridPoint, KeyTap } from '../touchDecoder';
import { computeKeyCost, getKeyCenter, GRID_DIGITS } from './keyCost';
import type { TouchAlignment } from './searchSequences';

/** A tap within this distance of its key's centre, in key units, is never reinterpreted. */
const CERTAIN_TAP_DISTANCE = 0.2;

/** Both arguments are distances from the hit key's centre along one axis. */
function isTowardsKey(tapOffset: number, keyOffset: number): boolean {
  return (
    keyOffset === 0 ||
    (Math.abs(keyOffset) === 1 && tapOffset * keyOffset > CERTAIN_TAP_DISTANCE)
  );
}

function listNeighborCosts(
  hitDigit: number,
  point: GridPoint,
): [number, number][] {
  const hitCenter = getKeyCenter(hitDigit);
  const hitCost = computeKeyCost(point, hitCenter);
  return GRID_DIGITS.filter(digit => {
    const center = getKeyCenter(digit);
    return (
      isTowardsKey(point.x - hitCenter.x, center.x - hitCenter.x) &&
      isTowardsKey(point.y - hitCenter.y, center.y - hitCenter.y)
    );
  }).map(digit => [
    digit,
    computeKeyCost(point, getKeyCenter(digit)) - hitCost,
  ]);
}

/** Maps each digit that the tap may mean to its cost, which is 0 for the key that was hit. */
function computeDigitCosts({ digit, point }: KeyTap): Map<number, number> {
  const hitDigit = Number(digit);
  return new Map(point ? listNeighborCosts(hitDigit, point) : [[hitDigit, 0]]);
}

/** Aligns one digit with each tap. */
export function createTapAlignment(taps: readonly KeyTap[]): TouchAlignment {
  const digitCosts = taps.map(computeDigitCosts);

  function alignPrefix(length: number, cost: number): TouchAlignment {
    return {
      minCost: cost,
      endCost: length === taps.length ? cost : Infinity,
      extend(digit) {
        const digitCost = digitCosts[length]?.get(digit);
        return digitCost === undefined
          ? null
          : alignPrefix(length + 1, cost + digitCost);
      },
    };
  }

  return alignPrefix(0, 0);
}

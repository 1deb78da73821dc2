import { memoizeByIdentity } from '../../common/memoizeByIdentity';
import type { KeyTap } from '../touchDecoder';
import { computeKeyCost, getKeyCenter, GRID_DIGITS } from './keyCost';
import { sortEdges, type LatticeEdge, type LatticeState } from './lattice';

/** A tap within this distance of its key's centre, in key units, is never reinterpreted. */
const CERTAIN_TAP_DISTANCE = 0.2;

/** Both arguments are offsets from the hit key's centre along one axis. */
function isTowardsKey(tapOffset: number, keyOffset: number): boolean {
  return (
    keyOffset === 0 ||
    (Math.abs(keyOffset) === 1 && tapOffset * keyOffset > CERTAIN_TAP_DISTANCE)
  );
}

/** Returns the keys that the tap may mean. The key that was hit costs 0. */
const listTapKeys = memoizeByIdentity(({ digit: hitKey, point }: KeyTap) => {
  const hitDigit = Number(hitKey);
  if (!point) {
    return [{ digit: hitDigit, cost: 0 }];
  }
  const hitCenter = getKeyCenter(hitDigit);
  const hitCost = computeKeyCost(point, hitCenter);
  return GRID_DIGITS.filter(digit => {
    const center = getKeyCenter(digit);
    return (
      isTowardsKey(point.x - hitCenter.x, center.x - hitCenter.x) &&
      isTowardsKey(point.y - hitCenter.y, center.y - hitCenter.y)
    );
  }).map(digit => ({
    digit,
    cost: computeKeyCost(point, getKeyCenter(digit)) - hitCost,
  }));
});

function listTapEdges(tap: KeyTap, target: LatticeState): LatticeEdge[] {
  return sortEdges(
    listTapKeys(tap).map(({ digit, cost }) => ({ digit, cost, target })),
  );
}

/** Returns a chain with one link per tap. */
export function createTapLattice(taps: readonly KeyTap[]): LatticeState {
  return taps.reduceRight<LatticeState>(
    (target, tap) => ({ isFinal: false, edges: listTapEdges(tap, target) }),
    { isFinal: true, edges: [] },
  );
}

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

/** Returns one edge per key that the tap may mean. The key that was hit costs 0. */
function listTapEdges(
  { digit: hitKey, point }: KeyTap,
  target: LatticeState,
): LatticeEdge[] {
  const hitDigit = Number(hitKey);
  if (!point) {
    return [{ digit: hitDigit, cost: 0, target }];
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
    target,
  }));
}

/** Returns the lattice of no taps. */
export function createFinalState(): LatticeState {
  return { isFinal: true, edges: [] };
}

/** Extends the chain that ends at `finalState` by one tap, and returns its new final state. */
export function appendTapState(
  finalState: LatticeState,
  tap: KeyTap,
): LatticeState {
  const target = createFinalState();
  finalState.isFinal = false;
  finalState.edges = sortEdges(listTapEdges(tap, target));
  return target;
}

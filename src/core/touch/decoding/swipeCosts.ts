import { computeKeyCost, getKeyCenter, GRID_DIGITS } from './keyCost';
import { measureDistance, type PathPoint } from './swipePath';

/** A swipe aims less precisely than a tap. */
const KEY_COST_WEIGHT = 0.8;

/** The cost of any key, which favours the sequence with fewer keys on the same path. */
const KEY_INSERTION_COST = 0.5;
const SPEED_EXCESS_WEIGHT = 1;

/** The cost per key unit by which the path between two keys exceeds a straight line. */
const DETOUR_WEIGHT = 10;

/** The detour, as a fraction of the straight line, that a naturally curved stroke has. */
const CURVATURE_TOLERANCE = 0.01;

/** Prices a pause that is on no key of the word. The limit allows for hesitation. */
const SLOWDOWN_WEIGHT = 4;
const MAX_PAUSE_COST = 3;

/** A longer segment is not considered. */
const MAX_SEGMENT_COST = 10;

/** The costs of aligning keys with the points of one path, indexed by point. */
export interface SwipeCosts {
  /** By digit: the cost that the key was aimed at with each point. */
  keyCosts: Readonly<Record<number, readonly number[]>>;
  /** Element `n` of a point's list is the cost of reaching the next key `n + 1` points later. */
  segmentCosts: readonly (readonly number[])[];
  /** The lowest cost of the rest of the path after a key at the point. */
  remainingCosts: readonly number[];
}

function listKeyCosts(path: readonly PathPoint[], digit: number): number[] {
  const keyCenter = getKeyCenter(digit);
  return path.map(
    point =>
      KEY_INSERTION_COST +
      KEY_COST_WEIGHT * computeKeyCost(point, keyCenter) +
      SPEED_EXCESS_WEIGHT * point.speedExcess,
  );
}

function listSegmentCosts(path: readonly PathPoint[], start: number): number[] {
  const costs: number[] = [];
  let pathLength = 0;
  let pauseCost = 0;
  for (let end = start + 1; end < path.length; end++) {
    pathLength += measureDistance(path[end - 1], path[end]);
    // A pause within one point of either end belongs to that key.
    if (end - 2 >= start + 2) {
      pauseCost += Math.min(
        MAX_PAUSE_COST,
        SLOWDOWN_WEIGHT * path[end - 2].slowdown,
      );
    }
    const straightLength = measureDistance(path[start], path[end]);
    const detour = pathLength - straightLength * (1 + CURVATURE_TOLERANCE);
    const cost = DETOUR_WEIGHT * Math.max(0, detour) + pauseCost;
    if (cost > MAX_SEGMENT_COST) {
      break;
    }
    costs.push(cost);
  }
  return costs;
}

function listRemainingCosts(
  keyCosts: readonly (readonly number[])[],
  segmentCosts: SwipeCosts['segmentCosts'],
): number[] {
  const minKeyCosts = segmentCosts.map((_, index) =>
    keyCosts.reduce((min, costs) => Math.min(min, costs[index]), Infinity),
  );
  const remainingCosts = segmentCosts.map(() => 0);
  for (let start = segmentCosts.length - 2; start >= 0; start--) {
    remainingCosts[start] = segmentCosts[start].reduce((min, cost, offset) => {
      const end = start + offset + 1;
      return Math.min(min, cost + minKeyCosts[end] + remainingCosts[end]);
    }, Infinity);
  }
  return remainingCosts;
}

export function computeSwipeCosts(path: readonly PathPoint[]): SwipeCosts {
  const keyCosts = Object.fromEntries(
    GRID_DIGITS.map(digit => [digit, listKeyCosts(path, digit)]),
  );
  const segmentCosts = path.map((_, start) => listSegmentCosts(path, start));
  const remainingCosts = listRemainingCosts(
    Object.values(keyCosts),
    segmentCosts,
  );
  return { keyCosts, segmentCosts, remainingCosts };
}

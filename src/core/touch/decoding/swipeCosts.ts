import { computeDistance } from '../touchSample';
import {
  computeKeyCost,
  findNearestDigit,
  getKeyCenter,
  GRID_DIGITS,
} from './keyCost';
import type { PathPoint } from './swipePath';

/** Prices a key that the finger passed faster than it passes most keys. The limit allows for an uneven pace. */
const SPEED_EXCESS_WEIGHT = 4;
const MAX_SPEED_COST = 5;

/** The cost per key unit by which the path between two keys exceeds a straight line. */
const DETOUR_WEIGHT = 12;

/** Prices a pause that is on no key of the word. The limit allows for hesitation. */
const SLOWDOWN_WEIGHT = 10;
const MAX_PAUSE_COST = 4;

/** Some users circle on a repeated key, so a segment whose ends are this close, in key units, has a cost limit. */
const MAX_LOOP_GAP = 0.2;
const MAX_LOOP_COST = 2.5;

/** A costlier segment is not considered. */
const MAX_SEGMENT_COST = 15;

/** The costs of aligning keys with the points of one path, indexed by point. */
export interface SwipeCosts {
  /** By digit: the cost that the key was aimed at with each point. */
  keyCosts: Readonly<Record<number, readonly number[]>>;
  /** Element `n` of a point's list is the cost of reaching the next key `n + 1` points later. */
  segmentCosts: readonly (readonly number[])[];
  /** The lowest cost of the path before a key at the point, with any keys. */
  precedingCosts: readonly number[];
  /** The lowest cost of the rest of the path after a key at the point. */
  remainingCosts: readonly number[];
}

function listKeyCosts(path: readonly PathPoint[], digit: number): number[] {
  const keyCenter = getKeyCenter(digit);
  return path.map(
    point =>
      computeKeyCost(point.target, keyCenter) +
      Math.min(MAX_SPEED_COST, SPEED_EXCESS_WEIGHT * point.speedExcess),
  );
}

function listSegmentCosts(path: readonly PathPoint[], start: number): number[] {
  const costs: number[] = [];
  let pauseCost = 0;
  for (let end = start + 1; end < path.length; end++) {
    // A pause within one point of either end belongs to that key.
    const pauseIndex = end - 2;
    if (pauseIndex > start + 1 && path[pauseIndex].slowdown > 0) {
      pauseCost += Math.min(
        MAX_PAUSE_COST,
        SLOWDOWN_WEIGHT * path[pauseIndex].slowdown,
      );
    }
    const gap = computeDistance(path[start], path[end]);
    const detour = path[end].pathLength - path[start].pathLength - gap;
    const cost = DETOUR_WEIGHT * detour + pauseCost;
    if (cost > MAX_SEGMENT_COST) {
      break;
    }
    costs.push(gap < MAX_LOOP_GAP ? Math.min(cost, MAX_LOOP_COST) : cost);
  }
  return costs;
}

function listPrecedingCosts(
  minKeyCosts: readonly number[],
  segmentCosts: SwipeCosts['segmentCosts'],
): number[] {
  const precedingCosts = minKeyCosts.map((_, index) =>
    index === 0 ? 0 : Infinity,
  );
  segmentCosts.forEach((costs, start) => {
    const startCost = precedingCosts[start] + minKeyCosts[start];
    for (let offset = 0; offset < costs.length; offset++) {
      const end = start + offset + 1;
      precedingCosts[end] = Math.min(
        precedingCosts[end],
        startCost + costs[offset],
      );
    }
  });
  return precedingCosts;
}

function listRemainingCosts(
  minKeyCosts: readonly number[],
  segmentCosts: SwipeCosts['segmentCosts'],
): number[] {
  const remainingCosts = minKeyCosts.map(() => 0);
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
  const minKeyCosts = path.map(
    (point, index) => keyCosts[findNearestDigit(point)][index],
  );
  const segmentCosts = path.map((_, start) => listSegmentCosts(path, start));
  return {
    keyCosts,
    segmentCosts,
    precedingCosts: listPrecedingCosts(minKeyCosts, segmentCosts),
    remainingCosts: listRemainingCosts(minKeyCosts, segmentCosts),
  };
}

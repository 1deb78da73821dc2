import { findPartitionPoint } from '../../packs/binarySearch';
import type { SwipeSample } from '../touchDecoder';
import { GRID_DIGITS } from './keyCost';
import { sortEdges, type LatticeEdge, type LatticeState } from './lattice';
import { computeSwipeCosts, type SwipeCosts } from './swipeCosts';
import { createSwipePath } from './swipePath';

/** A key or a segment that makes the best alignment this much costlier is left out. */
const MAX_EDGE_COST = 9;

/** The mean cost of a key that the finger aimed at. Without this refund, words with fewer keys would win. */
const KEY_BONUS = 1;

/** Refunded per path point. Every word gets the same total, but the search reaches long words sooner. */
const PROGRESS_BONUS = 0.06;

/** A path point at which the finger may have aimed at the key of `digit`. */
interface Anchor extends LatticeState {
  digit: number;
  pointIndex: number;
  /** The key's cost plus the lowest cost of the rest of the path. */
  cost: number;
}

/**
 * Keeps the two ends of the path, and the points where the best alignment that
 * includes the key has a local minimum: its corners, pauses and closest passes.
 */
function findAnchors(
  { keyCosts, precedingCosts, remainingCosts }: SwipeCosts,
  digit: number,
): Anchor[] {
  const lastIndex = remainingCosts.length - 1;
  const totalCosts = keyCosts[digit].map(
    (keyCost, index) => precedingCosts[index] + keyCost + remainingCosts[index],
  );
  const anchors: Anchor[] = [];
  totalCosts.forEach((totalCost, pointIndex) => {
    const isFinal = pointIndex === lastIndex;
    if (
      totalCost < remainingCosts[0] + MAX_EDGE_COST &&
      (pointIndex === 0 ||
        isFinal ||
        (totalCost < totalCosts[pointIndex - 1] &&
          totalCost <= totalCosts[pointIndex + 1]))
    ) {
      const cost = totalCost - precedingCosts[pointIndex];
      anchors.push({ digit, pointIndex, cost, isFinal, edges: [] });
    }
  });
  return anchors;
}

/** An edge costs what it adds to the best alignment of the rest of the path. */
function listEdges(
  { segmentCosts, remainingCosts }: SwipeCosts,
  anchors: readonly Anchor[],
  anchor: Anchor,
): LatticeEdge[] {
  const { pointIndex } = anchor;
  const costs = segmentCosts[pointIndex];
  const edges = [{ digit: anchor.digit, cost: 0, target: anchor }];
  const firstIndex = findPartitionPoint(
    anchors.length,
    index => anchors[index].pointIndex < pointIndex,
  );
  for (let index = firstIndex; index < anchors.length; index++) {
    const target = anchors[index];
    const pointCount = target.pointIndex - pointIndex;
    if (pointCount > costs.length) {
      break;
    }
    // One point on a border may stand for both of its keys.
    const segmentCost = pointCount === 0 ? 0 : costs[pointCount - 1];
    const cost = segmentCost + target.cost - remainingCosts[pointIndex];
    if (target !== anchor && cost < MAX_EDGE_COST) {
      const isNewKey = pointCount > 0 && target.digit !== anchor.digit;
      const bonus = PROGRESS_BONUS * pointCount + (isNewKey ? KEY_BONUS : 0);
      edges.push({ digit: target.digit, cost: cost - bonus, target });
    }
  }
  return sortEdges(edges);
}

/** A word's first key lies at the stroke's start and its last key at the end. */
export function createSwipeLattice(
  samples: readonly SwipeSample[],
): LatticeState {
  if (samples.length === 0) {
    return { isFinal: false, edges: [] };
  }
  const costs = computeSwipeCosts(createSwipePath(samples));
  const anchors = GRID_DIGITS.flatMap(digit => findAnchors(costs, digit)).sort(
    (first, second) => first.pointIndex - second.pointIndex,
  );
  for (const anchor of anchors) {
    anchor.edges = listEdges(costs, anchors, anchor);
  }
  const firstEdges = anchors
    .filter(anchor => anchor.pointIndex === 0)
    .map(target => ({
      digit: target.digit,
      cost: target.cost - costs.remainingCosts[0],
      target,
    }));
  return { isFinal: false, edges: sortEdges(firstEdges) };
}

import type { SwipeSample } from '../touchDecoder';
import type { TouchAlignment } from './searchSequences';
import { computeSwipeCosts, type SwipeCosts } from './swipeCosts';
import { createSwipePath } from './swipePath';

/** The cost of using a key again without moving. */
const REPEAT_COST = 0.3;

/** An anchor is not extended when it costs this much more than the prefix's best. */
const ANCHOR_COST_MARGIN = 3;

/** A key that raises the cost by more than this cannot follow. */
const MAX_EXTENSION_COST = 9;

/** A path point at which a key may lie. */
interface Anchor {
  pointIndex: number;
  /** The lowest cost up to the point, plus the point's remaining cost. */
  cost: number;
}

/** One column of a Viterbi alignment between keys and path points. */
class SwipeAlignment implements TouchAlignment {
  readonly minCost: number = Infinity;
  readonly endCost: number = Infinity;
  /** Where the next key may lie, before its own cost. Shared by all next digits. */
  private arrivals: Anchor[] | null = null;

  constructor(
    private readonly costs: SwipeCosts,
    private readonly lastDigit: number,
    private readonly anchors: readonly Anchor[],
  ) {
    const lastPointIndex = costs.remainingCosts.length - 1;
    for (const { pointIndex, cost } of anchors) {
      this.minCost = Math.min(this.minCost, cost);
      if (pointIndex === lastPointIndex) {
        this.endCost = Math.min(this.endCost, cost);
      }
    }
  }

  extend(digit: number): TouchAlignment | null {
    const arrivals = (this.arrivals ??= this.listArrivals());
    const keyCosts = this.costs.keyCosts[digit];
    const maxCost = this.minCost + MAX_EXTENSION_COST;
    const anchors =
      digit === this.lastDigit
        ? this.listBestAnchors().map(({ pointIndex, cost }) => ({
            pointIndex,
            cost: cost + REPEAT_COST,
          }))
        : [];
    for (let index = 0; index < arrivals.length; index++) {
      const { pointIndex } = arrivals[index];
      const cost = arrivals[index].cost + keyCosts[pointIndex];
      if (cost < maxCost) {
        anchors.push({ pointIndex, cost });
      }
    }
    return anchors.length > 0
      ? new SwipeAlignment(this.costs, digit, anchors)
      : null;
  }

  private listBestAnchors(): Anchor[] {
    const maxCost = this.minCost + ANCHOR_COST_MARGIN;
    return this.anchors.filter(anchor => anchor.cost < maxCost);
  }

  private listArrivals(): Anchor[] {
    const { segmentCosts, remainingCosts } = this.costs;
    const arrivalsByPoint: Record<number, Anchor> = {};
    for (const anchor of this.listBestAnchors()) {
      const startCost = anchor.cost - remainingCosts[anchor.pointIndex];
      const costs = segmentCosts[anchor.pointIndex];
      for (let offset = 0; offset < costs.length; offset++) {
        const pointIndex = anchor.pointIndex + offset + 1;
        const cost = startCost + costs[offset] + remainingCosts[pointIndex];
        if (cost < (arrivalsByPoint[pointIndex]?.cost ?? Infinity)) {
          arrivalsByPoint[pointIndex] = { pointIndex, cost };
        }
      }
    }
    return Object.values(arrivalsByPoint);
  }
}

/** Aligns the first key with the stroke's start and the last key with its end. `samples` is not empty. */
export function createSwipeAlignment(
  samples: readonly SwipeSample[],
): TouchAlignment {
  const costs = computeSwipeCosts(createSwipePath(samples));
  return {
    minCost: 0,
    endCost: Infinity,
    extend(digit) {
      const cost = costs.keyCosts[digit][0] + costs.remainingCosts[0];
      return new SwipeAlignment(costs, digit, [{ pointIndex: 0, cost }]);
    },
  };
}

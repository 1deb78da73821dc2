import TinyQueue from 'tinyqueue';
import { PUNCTUATION_DIGIT } from '../../languages/digitKey';
import {
  DIGIT_COUNT,
  type Lexicon,
  type LexiconNode,
} from '../../prediction/model/lexicon';
import type { LatticeState } from './lattice';

/** The tries ignore marks, so this estimates how few of a prefix's words have one. */
const MARK_COST = 3;

const PRIORITIES_PER_COST = 1000;

const MARK_DIGIT = Number(PUNCTUATION_DIGIT);

/** A digit prefix in one trie. All lattice paths that spell it share this object. */
interface Prefix {
  digits: string;
  node: LexiconNode;
  /** The cost of the best word that starts with `digits`. */
  wordCost: number;
  /** By digit. Null if no word continues with the digit. */
  children: (Prefix | null | undefined)[];
  visitedStates: LatticeState[];
}

/** A path through the lattice and through one trie. */
export interface Hypothesis {
  prefix: Prefix;
  state: LatticeState;
  touchCost: number;
}

/** Extends a hypothesis by one edge. The trie is only consulted when the step is taken. */
interface Step {
  parent: Hypothesis;
  edgeIndex: number;
  cost: number;
  /** `cost` as an integer, which an interpreter compares without allocating. */
  priority: number;
}

export interface LatticeWalk {
  /** Cheapest on top. */
  queue: TinyQueue<Step>;
  /** The hypotheses that have reached a final state. */
  finalHypotheses: Hypothesis[];
  takenPriorities: number[];
}

function createPrefix(
  digits: string,
  node: LexiconNode,
  wordCost: number,
): Prefix {
  return {
    digits,
    node,
    wordCost,
    children: new Array(DIGIT_COUNT),
    visitedStates: [],
  };
}

function createChild(
  { digits, node, wordCost }: Prefix,
  digit: number,
): Prefix | null {
  if (digit === MARK_DIGIT) {
    return createPrefix(digits + digit, node, wordCost + MARK_COST);
  }
  const child = node.findChild(digit);
  return (
    child &&
    createPrefix(
      digits + digit,
      child,
      wordCost + Math.log(node.bestProbability / child.bestProbability),
    )
  );
}

function queueStep(
  queue: TinyQueue<Step>,
  parent: Hypothesis,
  edgeIndex: number,
): void {
  const { prefix, state, touchCost } = parent;
  if (edgeIndex < state.edges.length) {
    const cost = touchCost + state.edges[edgeIndex].cost + prefix.wordCost;
    queue.push({
      parent,
      edgeIndex,
      cost,
      priority: Math.round(cost * PRIORITIES_PER_COST),
    });
  }
}

function addHypothesis(walk: LatticeWalk, hypothesis: Hypothesis): void {
  queueStep(walk.queue, hypothesis, 0);
  if (hypothesis.state.isFinal) {
    walk.finalHypotheses.push(hypothesis);
  }
}

/** Starts a best-first walk through the lattice and each trie. */
export function startWalk(
  lattice: LatticeState,
  lexicon: Lexicon,
): LatticeWalk {
  const queue = new TinyQueue<Step>(
    [],
    (first, second) => first.priority - second.priority,
  );
  const walk = { queue, finalHypotheses: [], takenPriorities: [] };
  for (const root of lexicon) {
    const prefix = createPrefix('', root, -Math.log(root.bestProbability));
    addHypothesis(walk, { prefix, state: lattice, touchCost: 0 });
  }
  return walk;
}

/** Continues the final hypotheses, after edges have been added to their states. */
export function resumeWalk({ queue, finalHypotheses }: LatticeWalk): void {
  finalHypotheses
    .splice(0)
    .forEach(hypothesis => queueStep(queue, hypothesis, 0));
}

/** Ignores the costlier steps that a resumed walk took earlier, so that it ends where a new walk would. */
export function exceedsStepCount(
  { takenPriorities }: LatticeWalk,
  step: Step,
  maxStepCount: number,
): boolean {
  return (
    takenPriorities.length >= maxStepCount &&
    takenPriorities.filter(priority => priority <= step.priority).length >=
      maxStepCount
  );
}

/**
 * Returns the new hypothesis if it is final and no cheaper path has reached it.
 * Edges are sorted by cost, so a step queues only its next sibling and its first child.
 */
export function takeStep(
  walk: LatticeWalk,
  { parent, edgeIndex, priority }: Step,
): Hypothesis | null {
  walk.takenPriorities.push(priority);
  queueStep(walk.queue, parent, edgeIndex + 1);
  const { digit, cost, target } = parent.state.edges[edgeIndex];
  const { children } = parent.prefix;
  if (children[digit] === undefined) {
    children[digit] = createChild(parent.prefix, digit);
  }
  const prefix = children[digit];
  if (!prefix || prefix.visitedStates.includes(target)) {
    return null;
  }
  prefix.visitedStates.push(target);
  const hypothesis = {
    prefix,
    state: target,
    touchCost: parent.touchCost + cost,
  };
  addHypothesis(walk, hypothesis);
  return target.isFinal ? hypothesis : null;
}

import TinyQueue from 'tinyqueue';
import { PUNCTUATION_DIGIT } from '../../languages/digitKey';
import type { Lexicon, LexiconNode } from '../../prediction/model/lexicon';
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

export type StepQueue = TinyQueue<Step>;

function createPrefix(
  digits: string,
  node: LexiconNode,
  wordCost: number,
): Prefix {
  return { digits, node, wordCost, children: [], visitedStates: [] };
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
  queue: StepQueue,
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

/** Returns the first steps of a best-first walk, cheapest on top. */
export function createStepQueue(
  lattice: LatticeState,
  lexicon: Lexicon,
): StepQueue {
  const queue = new TinyQueue<Step>(
    [],
    (first, second) => first.priority - second.priority,
  );
  for (const root of lexicon) {
    const prefix = createPrefix('', root, -Math.log(root.bestProbability));
    queueStep(queue, { prefix, state: lattice, touchCost: 0 }, 0);
  }
  return queue;
}

/**
 * Returns null if no word has the new prefix, or a cheaper path has reached it.
 * Edges are sorted by cost, so a step queues only its next sibling and its first child.
 */
export function takeStep(
  queue: StepQueue,
  { parent, edgeIndex }: Step,
): Hypothesis | null {
  queueStep(queue, parent, edgeIndex + 1);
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
  queueStep(queue, hypothesis, 0);
  return hypothesis;
}

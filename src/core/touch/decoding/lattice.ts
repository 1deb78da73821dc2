export interface LatticeEdge {
  digit: number;
  /** A negative natural logarithm of a likelihood, like every cost in the decoder. */
  cost: number;
  target: LatticeState;
}

/** Each path from the first state to a final one spells a digit sequence that the touches may mean. */
export interface LatticeState {
  isFinal: boolean;
  /** Cheapest first. */
  edges: readonly LatticeEdge[];
}

export function sortEdges(edges: LatticeEdge[]): LatticeEdge[] {
  return edges.sort((first, second) => first.cost - second.cost);
}

/** A count or a probability for each word. */
export type Weights = Map<string, number>;

/** The weights of the words that follow each previous word. */
export type PairWeights = Map<string, Weights>;

const ZIPF_OF_CERTAINTY = 9;

export function toZipf(probability: number): number {
  return Math.log10(probability) + ZIPF_OF_CERTAINTY;
}

export function toProbability(zipf: number): number {
  return 10 ** (zipf - ZIPF_OF_CERTAINTY);
}

export function addWeight(
  weights: Weights,
  word: string,
  weight: number,
): void {
  weights.set(word, (weights.get(word) ?? 0) + weight);
}

export function addPairWeight(
  pairs: PairWeights,
  first: string,
  second: string,
  weight: number,
): void {
  const weights = pairs.get(first) ?? new Map();
  addWeight(weights, second, weight);
  pairs.set(first, weights);
}

export function getPairWeight(
  pairs: PairWeights,
  first: string,
  second: string,
): number {
  return pairs.get(first)?.get(second) ?? 0;
}

export function forEachPair(
  pairs: PairWeights,
  visitPair: (first: string, second: string, weight: number) => void,
): void {
  pairs.forEach((weights, first) =>
    weights.forEach((weight, second) => visitPair(first, second, weight)),
  );
}

export function sumWeights(weights: Weights): number {
  return [...weights.values()].reduce((sum, weight) => sum + weight, 0);
}

export function normalizeWeights(weights: Weights): Weights {
  const total = sumWeights(weights);
  return new Map([...weights].map(([word, weight]) => [word, weight / total]));
}

export function mergeWeights(
  ...parts: Iterable<readonly [string, number]>[]
): Weights {
  const merged: Weights = new Map();
  for (const part of parts) {
    for (const [word, weight] of part) {
      addWeight(merged, word, weight);
    }
  }
  return merged;
}

/** Returns at most `count` entries, in descending order of weight. */
export function selectLargest(weights: Weights, count: number): Weights {
  return new Map(
    [...weights].sort((first, second) => second[1] - first[1]).slice(0, count),
  );
}

export function selectWords(
  weights: Weights,
  isSelected: (word: string, weight: number) => boolean,
): Weights {
  return new Map(
    [...weights].filter(([word, weight]) => isSelected(word, weight)),
  );
}

/** Returns `Infinity` if `weights` is empty. */
export function findMinWeight(weights: Weights): number {
  return [...weights.values()].reduce(
    (minimum, weight) => Math.min(minimum, weight),
    Infinity,
  );
}

/** Returns about `value` if it is far below `limit`, and approaches `limit` as `value` grows. */
export function applySoftLimit(value: number, limit: number): number {
  return 1 / (1 / value + 1 / limit);
}

/** Returns the first index below `length` that fails `isBefore`, or `length`. Indexes that pass must come first. */
export function findPartitionPoint(
  length: number,
  isBefore: (index: number) => boolean,
): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(middle)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/**
 * Returns the largest integer from min to max that satisfies predicate, or min if no larger one
 * does. Once predicate is false, it must be false for every larger integer.
 */
export function findLargestInteger(min, max, predicate) {
  let low = min;
  let high = max;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (predicate(middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}

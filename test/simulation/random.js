import { createHash } from 'node:crypto';

export function createRandom(seed) {
  let counter = 0;

  /** Returns an integer from 0 to limit - 1. */
  const nextInteger = (limit) =>
    createHash('sha256').update(`${seed}/${counter++}`).digest().readUInt32BE() % limit;

  const pickItem = (items) => items[nextInteger(items.length)];

  /** Returns a key of weights, with a probability in proportion to its value. */
  const pickWeightedKey = (weights) =>
    pickItem(Object.entries(weights).flatMap(([key, weight]) => Array(weight).fill(key)));

  return { nextInteger, pickItem, pickWeightedKey };
}

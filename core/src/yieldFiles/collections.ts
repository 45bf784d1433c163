const PROBE_COUNT = 300;

/**
 * Returns the first items and an evenly spaced selection of the others, so
 * that format detection costs the same for any file size.
 */
export const selectProbes = <Item>(items: readonly Item[]): Item[] => {
  const probes = items.slice(0, PROBE_COUNT);
  // An irrational stride cannot lock onto one time of day, such as midnight.
  const stride = Math.max(1, (items.length / PROBE_COUNT) * Math.SQRT1_2);
  for (let index = PROBE_COUNT; index < items.length; index += stride) {
    probes.push(items[Math.floor(index)] as Item);
  }
  return probes;
};

/** Maps each pair of adjacent items. */
export const mapPairs = <Item, Result>(
  items: readonly Item[],
  mapPair: (previous: Item, next: Item) => Result,
): Result[] =>
  items.slice(1).map((next, index) => mapPair(items[index] as Item, next));

export const memoize = <Key, Result>(
  compute: (key: Key) => Result,
): ((key: Key) => Result) => {
  const cache = new Map<Key, Result>();
  return key => {
    let result = cache.get(key);
    if (result === undefined) {
      result = compute(key);
      cache.set(key, result);
    }
    return result;
  };
};

/** Filters `items`, unless no item matches. */
export const preferMatching = <Item>(
  items: Item[],
  isPreferred: (item: Item) => boolean,
): Item[] => (items.some(isPreferred) ? items.filter(isPreferred) : items);

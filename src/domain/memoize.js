/** Returns `computeValue` with a cache that is never emptied, so it suits only a small set of primitive keys. */
export function memoizeByKey(computeValue) {
  const cache = new Map();
  return (key) => {
    if (!cache.has(key)) cache.set(key, computeValue(key));
    return cache.get(key);
  };
}

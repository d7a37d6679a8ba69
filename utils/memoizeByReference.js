/** Caches `compute(object)` for as long as `object` is alive. The argument must be immutable. */
export function memoizeByReference(compute) {
  const results = new WeakMap();
  return (object) => {
    if (!results.has(object)) results.set(object, compute(object));
    return results.get(object);
  };
}

/** A seeded generator (mulberry32), so a failing schedule or a benchmark input can be repeated. */
export function createRandom(seed) {
  let state = seed;
  function getFraction() {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }
  const getInteger = (upperBound) => Math.floor(getFraction() * upperBound);
  return { getFraction, getInteger, pickItem: (items) => items[getInteger(items.length)] };
}

/** Returns a linear congruential generator, so that `seed` reproduces a run. */
export function createRandom(seed: number) {
  let state = seed;
  const nextFraction = () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
  const nextInteger = (min: number, max: number) => min + Math.floor(nextFraction() * (max - min + 1));
  return {
    nextFraction,
    nextInteger,
    pickItem: <Item>(items: readonly Item[]) => items[nextInteger(0, items.length - 1)],
  };
}

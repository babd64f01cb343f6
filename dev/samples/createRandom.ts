const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns a Park–Miller generator of numbers in [0, 1). The same `seed` gives the same sequence. */
export function createRandom(seed: number): () => number {
  let state = ((Math.abs(seed) * MULTIPLIER) % (MODULUS - 1)) + 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

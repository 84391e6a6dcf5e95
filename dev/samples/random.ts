/** Returns a seeded generator of numbers in [0, 1): the Park–Miller linear congruential generator. */
export function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = ((Math.abs(Math.trunc(seed)) * 7919) % (modulus - 1)) + 1;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

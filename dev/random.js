const MODULUS = 2147483647
const MULTIPLIER = 48271

/** Returns a seeded generator (Lehmer) of numbers in [0, 1), for repeatable simulations. */
export function createRandom(seed) {
  // Squaring spreads consecutive seeds, whose sequences would otherwise be multiples of each other.
  let state =
    (Math.abs(Math.imul(seed + 104729, Math.imul(seed + 7919, 69069))) % (MODULUS - 1)) + 1
  return function getRandomNumber() {
    state = (state * MULTIPLIER) % MODULUS
    return (state - 1) / (MODULUS - 1)
  }
}

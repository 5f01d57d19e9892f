import { v4 as createUuid } from 'uuid';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;
const UUID_BYTE_COUNT = 16;

/** A Lehmer generator. The same positive `seed` gives the same sequence. */
export const createRandom = seed => {
  let state = seed;

  const nextFraction = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };

  /** Both bounds are inclusive. */
  const nextInteger = (min, max) =>
    min + Math.floor(nextFraction() * (max - min + 1));

  return {
    nextFraction,
    nextInteger,
    nextBoolean: probability => nextFraction() < probability,
    pickItem: items => items[nextInteger(0, items.length - 1)],
    nextUuid: () =>
      createUuid({
        random: new Uint8Array(UUID_BYTE_COUNT).map(() => nextInteger(0, 255)),
      }),
  };
};

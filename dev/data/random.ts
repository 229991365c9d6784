export interface Random {
  /** Returns an integer from `min` to `max`, both inclusive. */
  nextInt(min: number, max: number): number;
  nextBoolean(probability: number): boolean;
  pickItem<T>(items: readonly T[]): T;
  /** Returns an id as long as the app's own. */
  nextId(): string;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same positive `seed` gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = seed;

  function nextState(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state;
  }
  const nextInt = (min: number, max: number) => min + (nextState() % (max - min + 1));

  return {
    nextInt,
    nextBoolean: probability => nextState() / MODULUS < probability,
    pickItem: <T>(items: readonly T[]) => items[nextInt(0, items.length - 1)] as T,
    nextId: () => nextState().toString(36).padStart(16, '0'),
  };
}

// The fault simulation at length. FIRST_SEED and SEEDS choose other stories.

import { simulate } from '../support/simulation';

const first = Number(process.env.FIRST_SEED ?? 1);
const length = Number(process.env.SEEDS ?? 200);

/** Jest gives each file one core, so the odd seeds and the even ones have a file each. */
export function testSeeds(remainder) {
  const seeds = Array.from({ length }, (_, at) => first + at).filter(
    (seed) => seed % 2 === remainder,
  );
  if (seeds.length)
    test.concurrent.each(seeds)('nothing is lost or doubled with seed %i', simulate, 180_000);
  else test.skip('no such seed was asked for', () => {});
}

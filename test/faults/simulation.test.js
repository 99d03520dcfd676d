// The fault simulation at length. FIRST_SEED and SEEDS choose other stories.

import { simulate } from '../support/simulation';

const { FIRST_SEED = 1, SEEDS = 200 } = process.env;

const seeds = Array.from({ length: Number(SEEDS) }, (_, at) => Number(FIRST_SEED) + at);

test.concurrent.each(seeds)('nothing is lost or doubled with seed %i', simulate, 180_000);

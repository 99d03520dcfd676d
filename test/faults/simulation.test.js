// The fault simulation at length. FIRST_SEED and SEEDS choose other stories.

import { simulate } from '../support/simulation';

const first = Number(process.env.FIRST_SEED ?? 1);
const length = Number(process.env.SEEDS ?? 200);

const seeds = Array.from({ length }, (_, at) => first + at);

test.concurrent.each(seeds)('nothing is lost or doubled with seed %i', simulate, 180_000);

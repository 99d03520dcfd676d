// A few seeds of the fault simulation. `npm run test:faults` runs many more.

import { simulate } from '../support/simulation';

test.concurrent.each([1, 2, 3, 4, 5, 6])(
  'nothing is lost or doubled with seed %i',
  simulate,
  120_000,
);

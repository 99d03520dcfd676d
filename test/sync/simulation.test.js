// A few seeds of the fault simulation. `npm run test:faults` runs many more.

import { ACTIONS } from '../../functions/domain/actions';
import { simulate } from '../support/simulation';
import { QUEUED } from '../support/simulation/inputs';

test('the simulation uses every action that has an effect', () => {
  const withEffects = Object.keys(ACTIONS).filter((name) => ACTIONS[name].effect);
  expect(new Set(Object.keys(QUEUED))).toEqual(new Set(withEffects));
});

test.concurrent.each([1, 2, 3, 4, 5, 6])(
  'nothing is lost or doubled with seed %i',
  simulate,
  180_000,
);

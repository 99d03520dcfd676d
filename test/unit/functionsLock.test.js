// functions/ deploys with the versions that were tested. `node dev/scripts/lockFunctions.js` mends this.

import { dependencies } from '../../functions/package.json';
import deployed from '../../functions/package-lock.json';
import tested from '../../package-lock.json';

const packagesOf = (lock) =>
  Object.entries(lock.packages)
    .filter(([place]) => place)
    .map(
      ([place, { version, integrity }]) =>
        `${place.split('node_modules/').pop()}@${version} ${integrity}`,
    );

test('the lockfile is that of the functions’ dependencies', () => {
  expect(deployed.packages[''].dependencies).toEqual(dependencies);
});

test('it holds only versions that the root lockfile has', () => {
  const known = new Set(packagesOf(tested));
  expect(packagesOf(deployed).filter((each) => !known.has(each))).toEqual([]);
});

test('it names no registry', () => {
  expect(Object.values(deployed.packages).filter(({ resolved }) => resolved)).toEqual([]);
});

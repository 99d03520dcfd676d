// The fault simulation's odd seeds.

import { testSeeds } from './seeds';

testSeeds(1);

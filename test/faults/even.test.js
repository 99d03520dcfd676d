// The fault simulation's even seeds.

import { testSeeds } from './seeds';

testSeeds(0);

// An id that follows from some values, so that any phone makes the same one for them.

import { parse, v5 } from 'uuid';

const NAMESPACE = parse('6f1d0c0e-3b7a-4c55-9a53-0b6e6b61e001');

/** @param {...(string | number)} values @returns {string} a UUID */
export const idFrom = (...values) => v5(values.join('\n'), NAMESPACE);

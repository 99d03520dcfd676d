// Keeps the screen on while someone reads from it.

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export const keepAwake = {
  hold: () => activateKeepAwakeAsync(),
  release: () => deactivateKeepAwake(),
};

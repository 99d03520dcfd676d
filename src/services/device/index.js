// Everything that only a phone can do.

import { backgroundTask } from './backgroundTask';
import { biometrics } from './biometrics';
import { bluetooth } from './bluetooth';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { notifier } from './notifier';
import { screenGuard } from './screenGuard';
import { secureStore } from './secureStore';
import { sharing } from './sharing';

export const device = {
  biometrics,
  secureStore,
  notifier,
  haptics,
  keepAwake,
  screenGuard,
  sharing,
  bluetooth,
  backgroundTask,
};

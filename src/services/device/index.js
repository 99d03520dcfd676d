// Everything that only a phone can do.

import { backgroundTask } from './backgroundTask';
import { biometrics } from './biometrics';
import { bluetooth } from './bluetooth';
import { clipboard } from './clipboard';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { notifier } from './notifier';
import { picker } from './picker';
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
  picker,
  clipboard,
  bluetooth,
  backgroundTask,
};

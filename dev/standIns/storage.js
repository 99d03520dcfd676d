// The browser's storage, answering as a phone's does: in a later task, so that the screen can be drawn
// between the parts of a long write.

import AsyncStorage from '@react-native-async-storage/async-storage';

export const storage = {
  ...AsyncStorage,
  async multiSet(pairs) {
    await AsyncStorage.multiSet(pairs);
    await new Promise((resolve) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = resolve;
      port2.postMessage(null);
    });
  },
};

// The state of the stand-ins: how they are set to behave, and what they have been handed.

const listeners = new Set();

export const desk = {
  state: {
    enrolled: true,
    bluetoothAllowed: true,
    bluetoothOn: true,
    printerOn: true,
    awake: false,
    screenHidden: false,
    copied: '',
    prompt: null,
    backgroundTask: null,
    slips: [],
    files: [],
    notifications: [],
  },

  set(changes) {
    desk.state = { ...desk.state, ...changes };
    listeners.forEach((listener) => listener());
  },

  add: (list, item) => desk.set({ [list]: [item, ...desk.state[list]] }),

  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

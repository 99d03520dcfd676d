// Stands in for expo-notifications, which jest-expo cannot load as Android.

const CALLS = [
  'addNotificationResponseReceivedListener',
  'cancelScheduledNotificationAsync',
  'clearLastNotificationResponse',
  'dismissNotificationAsync',
  'getLastNotificationResponse',
  'scheduleNotificationAsync',
  'setNotificationChannelAsync',
  'setNotificationHandler',
];

module.exports = {
  ...Object.fromEntries(CALLS.map((name) => [name, jest.fn()])),
  AndroidImportance: { HIGH: 6 },
  AndroidNotificationVisibility: { PRIVATE: 2 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
};

// Local notifications. A phone's settings can show them on the lock screen, so they name no one.

import * as Notifications from 'expo-notifications';

const channelId = 'inbox';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android asks for permission only once a channel exists. Every call waits on this one promise, so
// a cancel never overtakes the show before it.
const channel = Notifications.setNotificationChannelAsync(channelId, {
  name: 'Inbox and reminders',
  importance: Notifications.AndroidImportance.HIGH,
  lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
});

export const notifier = {
  /** @returns {Promise<boolean>} whether notifications may be shown */
  async requestPermission() {
    await channel;
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  /**
   * Shows a notification now or after a delay. It replaces an earlier one with the same id.
   * @param {{ id: string, title: string, body: string, afterSeconds?: number }} notification
   */
  async show({ id, title, body, afterSeconds }) {
    const type = Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL;
    await channel;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body },
      trigger: afterSeconds ? { channelId, type, seconds: afterSeconds } : { channelId },
    });
  },

  /**
   * Withdraws a notification, whether scheduled or shown.
   * @param {string} id
   */
  async cancel(id) {
    await channel;
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  async clear() {
    await channel;
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  /**
   * Calls back once with the id of each tapped notification, even one that started the app.
   * @param {(id: string) => void} callback
   * @returns {() => void} stops listening
   */
  onOpen(callback) {
    const open = (response) => {
      Notifications.clearLastNotificationResponse();
      callback(response.notification.request.identifier);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    const earlier = Notifications.getLastNotificationResponse();
    if (earlier) open(earlier);
    return () => subscription.remove();
  },
};

// The phone's scheduler and its permission prompt, as far as the rest alert uses them.
const phone = { pending: new Map(), granted: false, answer: true, prompts: 0 };

// As on Android 13, the status is "denied" even before the first prompt.
const permissions = () => ({
  granted: phone.granted,
  status: phone.granted ? 'granted' : 'denied',
  canAskAgain: true,
});

module.exports = {
  phone,
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => permissions(),
  async requestPermissionsAsync() {
    phone.prompts += 1;
    phone.granted = await phone.answer;
    return permissions();
  },
  scheduleNotificationAsync: async (request) => void phone.pending.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => void phone.pending.delete(identifier),
  dismissNotificationAsync: async () => undefined,
};

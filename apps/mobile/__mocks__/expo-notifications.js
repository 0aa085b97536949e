// The phone's scheduler and its permission prompt, as far as the rest alert uses them.
const phone = { pending: new Map(), permission: 'undetermined', answer: 'granted', prompts: 0 };

const permissions = () => ({ status: phone.permission, granted: phone.permission === 'granted' });

module.exports = {
  phone,
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => permissions(),
  async requestPermissionsAsync() {
    phone.prompts += 1;
    phone.permission = await phone.answer;
    return permissions();
  },
  scheduleNotificationAsync: async (request) => void phone.pending.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => void phone.pending.delete(identifier),
  dismissNotificationAsync: async () => undefined,
};

const granted = async () => ({ status: 'granted', granted: true });

module.exports = {
  getPermissionsAsync: jest.fn(granted),
  requestPermissionsAsync: jest.fn(granted),
  Asset: { create: jest.fn() },
};

// On Android the real module throws at import when its native half is missing.
module.exports = {
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
};

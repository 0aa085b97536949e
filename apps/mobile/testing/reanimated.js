// expo-router's test library swaps Reanimated for its mock, which lacks what sheets and toasts use.
module.exports = jest.requireActual('react-native-reanimated');

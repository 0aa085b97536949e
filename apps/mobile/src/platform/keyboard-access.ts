/** Adds what react-native-web leaves out for a keyboard. A phone's own system does this. */
export function supportKeyboard(): void {}

import Constants from 'expo-constants';

export type ServerAddress = { isChosenByUser: boolean; fallback(): string };

export const serverAddress: ServerAddress = {
  isChosenByUser: true,
  fallback() {
    // Set only in development, to the machine that serves the bundle.
    const bundleHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
    return process.env.EXPO_PUBLIC_SERVER_URL ?? (bundleHost ? `http://${bundleHost}:8080` : '');
  },
};

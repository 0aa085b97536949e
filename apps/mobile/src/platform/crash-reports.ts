import type * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { scrubError } from './scrub-error';

/** Null in a build without Firebase, where the package has no native half and must not load. */
function loadCrashlytics(): typeof Crashlytics | null {
  if (Constants.expoConfig?.extra?.hasCrashReports !== true) return null;
  return require('@react-native-firebase/crashlytics');
}

/** Sends a non-fatal error, without its message. Does nothing in a build without Firebase. */
export function reportError(error: unknown): void {
  const sdk = loadCrashlytics();
  sdk?.recordError(sdk.getCrashlytics(), scrubError(error));
}

/** Call once at launch, so that crashes are reported too. */
export function startCrashReports(): void {
  const sdk = loadCrashlytics();
  if (!sdk) return;
  // Crashlytics installs a handler that sends whatever it is given, so ours goes in front of it.
  sdk.getCrashlytics();
  const sendCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    // The developer still needs the message that the report leaves out.
    if (__DEV__) console.error(error);
    sendCrash(scrubError(error), isFatal);
  });
}

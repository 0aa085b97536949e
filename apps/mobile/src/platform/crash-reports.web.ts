import type * as Native from './crash-reports';

// Crashlytics has no web SDK.
export const reportError: typeof Native.reportError = () => undefined;
export const startCrashReports: typeof Native.startCrashReports = () => undefined;

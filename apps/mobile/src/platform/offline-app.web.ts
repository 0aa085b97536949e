import type * as Native from './offline-app';

export const keepAppOffline: typeof Native.keepAppOffline = () => {
  // It fails while offline, when the worker of an earlier visit is already serving.
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
};

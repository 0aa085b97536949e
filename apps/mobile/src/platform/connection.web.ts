import type * as Native from './connection';

/** Only browsers on Android say what kind of network this is. The others count as on Wi-Fi. */
function details(): (EventTarget & { type?: string }) | undefined {
  return (navigator as { connection?: EventTarget }).connection;
}

export const readConnection: typeof Native.readConnection = async () => {
  if (!navigator.onLine) return 'none';
  return details()?.type === 'cellular' ? 'metered' : 'wifi';
};

export const onConnectionChange: typeof Native.onConnectionChange = (listener) => {
  const stop = new AbortController();
  window.addEventListener('online', listener, { signal: stop.signal });
  window.addEventListener('offline', listener, { signal: stop.signal });
  details()?.addEventListener('change', listener, { signal: stop.signal });
  return () => stop.abort();
};

import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';

export type Connection = 'none' | 'wifi' | 'metered';

/** A network with no internet still counts: the server may be on it. */
export async function readConnection(): Promise<Connection> {
  const { type } = await getNetworkStateAsync();
  if (type === NetworkStateType.NONE) return 'none';
  return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET ? 'wifi' : 'metered';
}

/** Returns the way to stop listening. */
export function onConnectionChange(listener: () => void): () => void {
  let last: string | undefined;
  // Android reports each change of signal strength too, which would cut every retry delay short.
  const subscription = addNetworkStateListener(({ type, isInternetReachable }) => {
    const state = `${type} ${isInternetReachable}`;
    if (state === last) return;
    last = state;
    listener();
  });
  return () => subscription.remove();
}

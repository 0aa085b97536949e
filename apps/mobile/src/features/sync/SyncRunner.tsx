import { useEffect } from 'react';
import { AppState } from 'react-native';
import { onTablesChanged } from '@/db';
import { useAccount } from '@/features/auth';
import { onConnectionChange } from '@/platform/connection';
import { startSync } from './run-sync';

/** Syncs for as long as it is mounted. */
export function SyncRunner(): null {
  const accountId = useAccount()?.id;
  useEffect(() => {
    if (!accountId) return;
    const sync = startSync(accountId);
    const stopHearing = onTablesChanged((tables) => tables.has('RowVersion') && sync.soon());
    const stopWatchingNetwork = onConnectionChange(() => void sync.now());
    // On leaving too, since the system may suspend the app before a timer fires.
    const presence = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') void sync.now();
    });
    return () => {
      stopHearing();
      stopWatchingNetwork();
      presence.remove();
      sync.stop();
    };
  }, [accountId]);
  return null;
}

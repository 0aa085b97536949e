import { useEffect } from 'react';
import { AppState } from 'react-native';
import { currentStore, onTablesChanged } from '@/db';
import { serverAccess, useAccount } from '@/features/auth';
import { onConnectionChange } from '@/platform/connection';
import { deletedClipEraser } from './erase-deleted';
import { Uploader } from './uploader';

/** Keeps the first look for clips off the start-up path. */
const START_DELAY_MS = 2_000;

let current: Uploader | undefined;

export function currentUploader(): Uploader {
  if (!current) throw new Error('No account is signed in.');
  return current;
}

function runUploads(accountId: string): () => void {
  const uploader = new Uploader(accountId, currentStore(), serverAccess());
  const eraseDeleted = deletedClipEraser(accountId, currentStore());
  const catchUp = (): void => {
    uploader.wake();
    // A file that will not go now is tried again at the next change.
    eraseDeleted().catch(() => undefined);
  };
  const starting = setTimeout(catchUp, START_DELAY_MS);
  const foreground = AppState.addEventListener(
    'change',
    (state) => state === 'active' && uploader.wake(),
  );
  const listeners = [
    onTablesChanged((changed) => changed.has('Video') && catchUp()),
    onConnectionChange(() => {
      uploader.forgetFailures();
      uploader.wake();
    }),
  ];
  current = uploader;
  return () => {
    clearTimeout(starting);
    foreground.remove();
    listeners.forEach((stop) => stop());
    uploader.stop();
    current = undefined;
  };
}

/** Uploads clips and clears away deleted ones for as long as it is mounted. */
export function UploadRunner(): null {
  const accountId = useAccount()?.id;
  useEffect(() => (accountId ? runUploads(accountId) : undefined), [accountId]);
  return null;
}

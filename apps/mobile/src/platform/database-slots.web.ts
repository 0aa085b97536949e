import { deleteDatabaseAsync } from 'expo-sqlite';
import type { ClaimDatabaseFile } from './database-slots';

/** The browser's pool holds six files, and the open database needs spares for its journal. */
const MAX_DATABASES = 4;
const FILES_KEY = 'databaseFiles';
/** Long enough for a page that is being reloaded to let go. */
const LOCK_WAIT_MS = 2000;

let isThisTabsTurn = false;

export const claimDatabaseFile: ClaimDatabaseFile = async (fileName, isAllOnServer) => {
  if (!window.isSecureContext) {
    throw new Error('Browsers store data only for HTTPS sites and localhost. Open it by HTTPS.');
  }
  if (!isThisTabsTurn) await takeLock();
  isThisTabsTurn = true;
  void navigator.storage.persist?.();

  const files = new Set<string>(JSON.parse(localStorage.getItem(FILES_KEY) ?? '[]'));
  if (files.has(fileName)) return;
  for (const other of files) {
    // A file that cannot be read is kept.
    if (files.size < MAX_DATABASES || !(await isAllOnServer(other).catch(() => false))) continue;
    await deleteDatabaseAsync(other);
    files.delete(other);
  }
  if (files.size >= MAX_DATABASES) {
    throw new Error('This browser holds unsent changes of four other accounts. Sync one first.');
  }
  localStorage.setItem(FILES_KEY, JSON.stringify([...files, fileName]));
};

/** Held until the tab closes: a second tab could not open the files. */
function takeLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() => reject(new Error('It is open in another tab. Close that tab, then try again.')));
  });
}

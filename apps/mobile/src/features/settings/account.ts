import { counted } from '@powerlog/shared/wording';
import { confirm, notify } from '@/components/ui';
import { deleteAccount, signOut } from '@/features/auth';
import { countUnsent, eraseOutbox } from '@/features/sync';
import { eraseLocalVideos } from '@/features/videos';
import { eraseSharedFiles } from '@/platform/share-file';

export async function signOutWithCare(): Promise<void> {
  const unsent = await countUnsent();
  const isAgreed =
    unsent === 0 ||
    (await confirm({
      title: `${counted(unsent, 'change')} ${unsent === 1 ? 'is' : 'are'} not on the server yet`,
      message: 'Unsent changes stay on this device, and are sent when you next sign in here.',
      action: 'Sign out anyway',
      destructive: true,
    }));
  if (isAgreed) await signOut();
}

/** The server goes first, so a wrong password or a lost connection erases nothing. */
export async function eraseAccount(accountId: string, password: string): Promise<void> {
  await deleteAccount(password);
  await Promise.all([eraseOutbox(accountId), eraseLocalVideos(accountId), eraseSharedFiles()]);
  notify('Your account was deleted');
}

import { eq } from 'drizzle-orm';
import { readLocal, SERVER_RESTORED_KEY, videos, type LocalStore } from '@/db';
import { localClipUri } from '../clip-files';

/** A restored server may lack clips that it once had. One that it still has is not sent again. */
export async function requeueAfterRestore(accountId: string, store: LocalStore): Promise<void> {
  if (!(await store.read((orm) => readLocal(orm, SERVER_RESTORED_KEY)))) return;
  const uploaded = await store.read((orm) =>
    orm.select().from(videos).where(eq(videos.uploadState, 'uploaded')),
  );
  const filmedHere: string[] = [];
  for (const video of uploaded) if (await localClipUri(accountId, video)) filmedHere.push(video.id);
  await store.write(async (tx) => {
    for (const id of filmedHere) await tx.patch('Video', id, { uploadState: 'local' });
    await tx.setLocal(SERVER_RESTORED_KEY, null);
  });
}

import { AxiosError } from 'axios';
import { Directory, File, Paths } from 'expo-file-system';
import { act } from 'expo-router/testing-library';
import { ACCOUNT, sqlite } from '~testing';
import { api } from '@/features/auth';

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
export const storedClips = () => sqlite().prepare('select * from Video order by createdAt').all();
export const pathOf = (id) => `videos/${ACCOUNT.id}/${id}/clip.mp4`;
export const fileAt = (path) => new File(Paths.document, path);

export function eraseFiles() {
  const folder = new Directory(Paths.document, 'videos');
  if (folder.exists) folder.delete();
}

/** Fills a log with a workout for each set given, on 1 January and the days after. */
export function withSets(...sets) {
  return async (tx) => {
    for (const [n, { clip, ...set }] of sets.entries()) {
      const at = new Date(Date.UTC(2026, 0, n + 1, 10)).toISOString();
      await tx.put('Session', {
        id: `session-${n}`,
        startedAt: at,
        endedAt: at,
        localDate: at.slice(0, 10),
        state: 'finished',
      });
      await tx.put('LoggedSet', {
        ...{ id: `set-${n}`, sessionId: `session-${n}`, exerciseId: 'squat', order: 0 },
        ...{ weight: 100, reps: 5, status: 'done', completedAt: at, ...set },
      });
      if (clip === null) continue;
      const { bytes = new Uint8Array(3), ...video } = clip ?? {};
      const id = `clip-${n}`;
      if (bytes) {
        fileAt(pathOf(id)).create({ intermediates: true });
        fileAt(pathOf(id)).write(bytes);
      }
      await tx.put('Video', {
        ...{ id, setId: `set-${n}`, localUri: pathOf(id), createdAt: at, durationSec: 20 },
        ...{ sizeBytes: bytes?.length ?? 3, uploadState: 'uploaded', ...video },
      });
    }
  };
}

/** Answers the upload routes from memory. `refuse` may give a status and a sentence for a request. */
export function serveUploads() {
  const server = { chunks: [], refuse: () => undefined };
  api.defaults.adapter = async (config) => {
    const route = `${config.method} ${config.url.replace(/\/videos\/[^/]+/, '')}`;
    const [status, error] =
      (await server.refuse(route)) ?? (route === 'post /sync' ? [503] : [200]);
    if (status >= 400)
      throw new AxiosError('Failed', undefined, config, {}, { status, data: { error } });
    if (route === 'put /content') server.chunks.push(Buffer.from(config.data));
    const data = {
      uploadUrl: '/videos/any/content',
      shareToken: 'token',
      url: 'https://log.example.com/s/token',
      path: '/s/ticket/content',
    };
    return {
      status,
      data,
      config,
      headers: { 'upload-offset': String(Buffer.concat(server.chunks).length) },
    };
  };
  return server;
}

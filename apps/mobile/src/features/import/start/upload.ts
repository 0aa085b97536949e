import {
  failure,
  IMPORT_LIMITS,
  type FailureReason,
  type ImportJob,
  type Reading,
} from '@powerlog/shared/import';
import { isAxiosError } from 'axios';
import { reasonOf } from '@/components/ui';
import { api } from '@/features/auth';
import type { ChosenFile } from '@/platform/documents';

export type Failure = Omit<Extract<Reading, { state: 'failed' }>, 'reason'> & {
  reason: FailureReason | 'offline' | 'server';
};
export type Outcome = Extract<Reading, { state: 'parsed' }> | Failure;

/** Enough for the largest file on a weak signal. The lifter can cancel sooner. */
const TIMEOUT_MS = 300_000;

function failureOf(error: unknown): Failure {
  const status = isAxiosError(error) ? error.response?.status : 0;
  if (status !== undefined) {
    return {
      state: 'failed',
      reason: status === 413 ? 'tooLarge' : 'server',
      error: reasonOf(error),
    };
  }
  return {
    state: 'failed',
    reason: 'offline',
    error:
      'Your server reads files, and it cannot be reached. Try again later, or paste the program as text.',
  };
}

/** Has the server read a file. Never throws. */
export async function uploadFile(
  file: ChosenFile,
  signal: AbortSignal,
  onSent: (fraction: number) => void,
): Promise<Outcome> {
  if ((file.size ?? 0) > IMPORT_LIMITS.fileBytes) return failure('tooLarge');
  const form = new FormData();
  // A phone percent-encodes the name that goes with the file itself.
  form.append('fileName', file.name);
  form.append('file', file.content);
  try {
    const { data } = await api.post<ImportJob>('/imports', form, {
      signal,
      timeout: TIMEOUT_MS,
      // Left unsaid, axios would call it a URL-encoded form, which Android refuses to send.
      headers: { 'Content-Type': 'multipart/form-data' },
      onUploadProgress: ({ progress }) => onSent(progress ?? 0),
    });
    return data;
  } catch (error) {
    return failureOf(error);
  }
}

import type { FailureReason, Reading } from './types';

export type Failure = Extract<Reading, { state: 'failed' }>;

const SENTENCES: Record<FailureReason, string> = {
  tooLarge: 'The file is larger than 10 MB.',
  empty: 'The file is empty.',
  damaged: 'The file is damaged and cannot be opened. Save or download it again.',
  encrypted: 'The file is protected by a password. Save a copy without one.',
  scanned:
    'This PDF holds pictures of pages and no text, as a scan does. Ask for the original file.',
  unsupported: 'This kind of file cannot be read. Use a PDF, XLSX, XLS, ODS, CSV or text file.',
  pastLimit: 'The file takes too much time or memory to read. Send a copy with only the program.',
  notAProgram: 'No exercises with sets and reps were found.',
};

export function failure(reason: FailureReason): Failure {
  return { state: 'failed', reason, error: SENTENCES[reason] };
}

export function pastLimit(limit: number, things: string): Failure {
  const error = `The file has more than ${limit.toLocaleString('en')} ${things}, which is the most that can be imported.`;
  return { state: 'failed', reason: 'pastLimit', error };
}

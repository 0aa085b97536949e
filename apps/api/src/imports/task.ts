import type { ImportJob } from '@powerlog/shared/import';

export type Upload = Pick<ImportJob, 'id' | 'fileName' | 'mime'> & { bytes: Buffer };

/** The worker answers with the job as JSON, which the server passes on without parsing it. */
export type JobJson = string;

export const MEMORY_CAP_MB = 1024;

// The entry of the process that reads uploads, so that no file can stall or crash the server.
import { Worker } from 'node:worker_threads';
import { failure, readText } from '@powerlog/shared/import';
import { getResolvedPDFJS } from 'unpdf';
import { logFault } from '../log';
import { readFile } from './read-file';
import { MEMORY_CAP_MB, type Upload } from './task';

// The heap limit does not cover unpacked bytes, and a busy thread cannot watch itself.
const WATCHDOG = `setInterval(() => {
  if (process.memoryUsage.rss() > ${MEMORY_CAP_MB} * 2 ** 20) process.kill(process.pid, 'SIGKILL');
}, 100);`;
new Worker(WATCHDOG, { eval: true, execArgv: [] }).unref();

process.on('message', async ({ bytes, ...job }: Upload) => {
  const reading = await readFile(bytes, job.fileName).catch((error: unknown) => {
    logFault(error);
    return failure('damaged');
  });
  process.send?.(JSON.stringify({ ...job, ...reading }));
});
process.on('disconnect', () => process.exit());

// Loads PDF.js and compiles the reader's patterns before the first file needs them.
void getResolvedPDFJS();
readText('Week 1\nDay 1\nExercise,Sets,Reps\nSquat 5x5 @75%');

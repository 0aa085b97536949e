import { fileURLToPath } from 'node:url';

/** The server runs from `apps/api/src` in a checkout and from `dist/server` once built. */
const fromSource = import.meta.url.endsWith('.ts');

function locate(inSource: string, whenBuilt: string): string {
  return fileURLToPath(new URL(fromSource ? inSource : whenBuilt, import.meta.url));
}

export const PACKAGE_ROOT = locate('../../..', '../..');
export const MIGRATIONS_DIR = locate('../drizzle', './drizzle');
export const IMPORT_WORKER = locate('./imports/worker.ts', './worker.js');

import { DrizzleQueryError } from 'drizzle-orm/errors';

/** The sentence to show for a failure. Drizzle's own is the whole query; its cause says why. */
export function reasonOf(error: unknown): string {
  const root = error instanceof DrizzleQueryError ? error.cause : error;
  return (root instanceof Error ? root.message : String(root)).replace(/^Error: /, '');
}

/** A fault that whoever runs the command can fix. It is printed as one line, with no stack. */
export class OperatorError extends Error {}

/** Node's and PostgreSQL's errors both carry a code, such as `EADDRINUSE` or `23505`. */
export function errorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}

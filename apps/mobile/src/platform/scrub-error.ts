const STACK_FRAME = /^\s+at /;
const CLASS_NAME = /^\w{1,40}$/;
/** A library's own constant, such as ERR_NETWORK or SQLITE_FULL. */
const ERROR_CODE = /^[A-Z][A-Z_]{2,40}$/;

type Coded = Error & { code?: unknown; status?: unknown };

function codesOf(error: unknown): string[] {
  if (!(error instanceof Error)) return [];
  const { code, status } = error as Coded;
  return [
    typeof code === 'string' && ERROR_CODE.test(code) ? code : '',
    typeof status === 'number' ? `HTTP ${status}` : '',
  ].filter(Boolean);
}

/** A stack begins with the message, whose lines may look like frames, so that is cut out first. */
function framesOf({ stack = '', message }: Error): string[] {
  const start = stack.indexOf(`: ${message}\n`);
  if (message !== '' && start === -1) return [];
  const afterMessage = message === '' ? stack : stack.slice(start + message.length + 2);
  return afterMessage.split('\n').filter((line) => STACK_FRAME.test(line));
}

/**
 * A new error with the class, codes and stack frames of the old one. The message never travels:
 * a database error's holds the bound values, and any other may quote what the lifter typed.
 */
export function scrubError(thrown: unknown): Error {
  if (!(thrown instanceof Error)) return new Error(`Thrown ${typeof thrown}`);
  const name = CLASS_NAME.test(thrown.name) ? thrown.name : 'Error';
  const codes = new Set([...codesOf(thrown), ...codesOf(thrown.cause)]);
  const scrubbed = new Error([name, ...codes].join(' '));
  scrubbed.stack = [`Error: ${scrubbed.message}`, ...framesOf(thrown)].join('\n');
  return scrubbed;
}

import { errorCode } from './operator/operator-error';

export function log(line: string): void {
  console.log(`${new Date().toISOString()} ${line}`);
}

/** Names the fault and where it arose. Messages are left out: a failed query's holds its values. */
export function logFault(fault: unknown): void {
  const error = fault instanceof Error ? fault : new Error();
  const kinds = [error, error.cause]
    .filter((link) => link instanceof Error)
    .map((link) => [link.constructor.name, errorCode(link)].filter(Boolean).join(' '));
  const frames = (error.stack ?? '').replace(error.message, '').match(/^ {4}at .*$/gm) ?? [];
  console.error([`${new Date().toISOString()} ${kinds.join(' from ')}`, ...frames].join('\n'));
}

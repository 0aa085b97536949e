import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { PACKAGE_ROOT } from '../locations';

export interface Finished {
  code: number | null;
  stdout: string;
  stderr: string;
}

export interface ServerProcess {
  url: string;
  stop(signal?: NodeJS.Signals): Promise<Finished>;
}

type Environment = Record<string, string>;

const FROM_SOURCE = ['--import', 'tsx', join('src', 'cli.ts')];

function launch(
  args: string[],
  environment: Environment,
): { child: ChildProcessWithoutNullStreams; finished: Promise<Finished> } {
  const api = join(PACKAGE_ROOT, 'apps', 'api');
  const child = spawn(process.execPath, args, {
    cwd: api,
    env: { PATH: process.env.PATH, PORT: '0', ...environment },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const finished = once(child, 'close').then(() => ({ code: child.exitCode, ...output }));
  return { child, finished };
}

/** Runs the real command line from source, in a process of its own. */
export function runCommand(
  args: string[],
  environment: Environment,
  input = '',
): Promise<Finished> {
  const { child, finished } = launch([...FROM_SOURCE, ...args], environment);
  child.stdin.end(input);
  return finished;
}

export function serveInProcess(
  environment: Environment,
  program: string[] = FROM_SOURCE,
): Promise<ServerProcess> {
  const { child, finished } = launch([...program, 'serve'], environment);
  function stop(signal?: NodeJS.Signals): Promise<Finished> {
    child.kill(signal);
    return finished;
  }
  return new Promise((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      const url = /http:\/\/\S+/.exec(String(chunk))?.[0];
      if (url) resolve({ url, stop });
    });
    void finished.then(({ stderr }) => reject(new Error(`The server ended: ${stderr}`)));
  });
}

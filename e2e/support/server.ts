import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const POWERLOG = join(import.meta.dirname, '../../bin/powerlog.js');

/** The built server, as its own process on a scratch folder. */
export class ScratchServer {
  url = '';
  private child?: ChildProcess;

  private constructor(readonly env: NodeJS.ProcessEnv & { DATA_DIR: string }) {}

  /** Not yet started, so that operator commands can run first. */
  static async create(settings: Record<string, string> = {}): Promise<ScratchServer> {
    const DATA_DIR = await mkdtemp(join(tmpdir(), 'powerlog-'));
    const isolated = {
      DATABASE_URL: undefined,
      PUBLIC_URL: undefined,
      HOST: '127.0.0.1',
      PORT: '0',
    };
    return new ScratchServer({
      ...process.env,
      ...isolated,
      DATA_DIR,
      SIGNUPS_PER_MINUTE: '10000',
      ...settings,
    });
  }

  async command(...args: string[]): Promise<string> {
    return (await promisify(execFile)(process.execPath, [POWERLOG, ...args], { env: this.env }))
      .stdout;
  }

  /** A restart keeps the address. */
  async start(): Promise<this> {
    const child = spawn(process.execPath, [POWERLOG, 'serve'], {
      env: this.env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.child = child;
    this.url = await new Promise((resolve, reject) => {
      child.once('exit', () => reject(new Error('The server stopped before it was ready.')));
      createInterface(child.stdout).on('line', (line) => {
        const [address] = /http:\/\/[\w.]+:\d+/.exec(line) ?? [];
        if (address) resolve(address);
      });
    });
    this.env.PORT = new URL(this.url).port;
    return this;
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (this.child?.kill(signal)) await once(this.child, 'exit');
    this.child = undefined;
  }

  async remove(): Promise<void> {
    await this.stop();
    await rm(this.env.DATA_DIR, { recursive: true, force: true });
  }
}

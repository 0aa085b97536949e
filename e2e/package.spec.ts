import { execSync } from 'node:child_process';
import { mkdir, mkdtemp, readdir, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { extract } from 'tar';
import { signUpAt } from '../apps/api/src/testing/client';
import { serveInProcess, type ServerProcess } from '../apps/api/src/testing/command-line';
import { expect, test } from './support';

const ROOT = join(import.meta.dirname, '..');

/** Unpacks the tarball beside links to the dependencies that it declares, and to no others. */
async function install(folder: string): Promise<string> {
  execSync(`npm pack --ignore-scripts --silent --pack-destination "${folder}"`, { cwd: ROOT });
  const [tarball] = await readdir(folder);
  await extract({ file: join(folder, tarball!), cwd: folder });
  const installed = join(folder, 'package');
  const manifest = JSON.parse(await readFile(join(installed, 'package.json'), 'utf8'));
  for (const name of Object.keys(manifest.dependencies)) {
    const link = join(installed, 'node_modules', name);
    await mkdir(dirname(link), { recursive: true });
    await symlink(join(ROOT, 'node_modules', name), link, 'junction');
  }
  return join(installed, manifest.bin.powerlog);
}

let scratch: string;
let server: ServerProcess;

test.beforeAll(async () => {
  scratch = await mkdtemp(join(tmpdir(), 'powerlog-'));
  server = await serveInProcess({ DATA_DIR: join(scratch, 'data') }, [await install(scratch)]);
});

test.afterAll(async () => {
  await server?.stop();
  await rm(scratch, { recursive: true });
});

test('the packed server, away from the checkout, serves the whole web app and imports', async () => {
  const { url } = server;

  const built = await readdir(join(ROOT, 'dist/web'), { recursive: true });
  const needed = built.filter((name) => /\.(html|js|wasm|ttf)$/.test(name));
  expect(needed.some((name) => name.endsWith('.wasm'))).toBe(true);
  for (const name of needed) {
    expect([name, (await fetch(`${url}/${name}`, { method: 'HEAD' })).status]).toEqual([name, 200]);
  }

  const form = new FormData();
  form.append('file', new Blob(['Week 1 Day 1 Squat 5x5 @75%']), 'program.txt');
  const reply = await (await signUpAt(url)).send('POST', '/imports', form);
  expect(await reply.json()).toMatchObject({ state: 'parsed' });
});

// Bundles the server and the shared rules into dist/server.
import { cp, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const root = fileURLToPath(new URL('..', import.meta.url));
const api = join(root, 'apps', 'api');
const outdir = join(root, 'dist', 'server');
const { dependencies } = JSON.parse(await readFile(join(root, 'package.json'), 'utf8'));

await rm(outdir, { recursive: true, force: true });
await build({
  absWorkingDir: root,
  entryPoints: { cli: join(api, 'src/cli.ts'), worker: join(api, 'src/imports/worker.ts') },
  tsconfig: join(api, 'tsconfig.json'),
  outdir,
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies),
  // Bundled CommonJS libraries require Node's own modules, which an ES module cannot do unaided.
  banner: {
    js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
  },
  logLevel: 'warning',
});
await cp(join(api, 'drizzle'), join(outdir, 'drizzle'), { recursive: true });

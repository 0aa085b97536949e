import { run } from './run.mjs';
import { whenStale } from './stamps.mjs';

const common = ['package-lock.json', 'packages/shared/src'];
const mobile = [
  'index.web.ts',
  'src',
  'assets',
  'public',
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
];
// Standard output stays free for the command that follows the build.
const quietly = { stdio: ['ignore', 2, 2] };

await whenStale(
  'dist/server.stamp',
  [...common, 'scripts/build-server.mjs', 'apps/api/src', 'apps/api/drizzle'],
  () => run('node scripts/build-server.mjs', quietly),
);

await whenStale(
  'dist/web.stamp',
  [...common, 'scripts/build-web.mjs', ...mobile.map((path) => `apps/mobile/${path}`)],
  () => run('node scripts/build-web.mjs', quietly),
);

// npm runs this on every install in a checkout, and when it packs the package, which it also does
// to install from a git URL. Only packing needs the build.
import { run } from './run.mjs';

const { npm_package_resolved: packedFrom, _PACOTE_NO_PREPARE_: gitUrl, ...env } = process.env;

if (gitUrl && env.npm_config_global === 'true') {
  // npm would report success, and leave a link to a temporary folder that it has deleted.
  console.error(
    'npm cannot install this package globally from a git URL. Run "npm pack URL", then "npm install --global" the file that it makes.',
  );
  process.exit(1);
}

if (packedFrom && !gitUrl) {
  // The build may install its tools, which must not inherit how the package itself is handled.
  run('npm run --silent build', {
    env: { ...env, npm_config_global: 'false', npm_config_dry_run: 'false' },
  });
}

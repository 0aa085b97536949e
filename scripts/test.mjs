// Runs every check, goes on past a failure, and ends with one line that counts them all.
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';
import { succeeds } from './run.mjs';

const REPORT = resolve('.cache/test-report.json');
const total = { passed: 0, failed: 0 };
const failures = [];

function check(name, command, options) {
  console.log(`\n== ${name}`);
  if (succeeds(command, options)) return true;
  failures.push(name);
  total.failed += 1;
  return false;
}

function suite(name, command, count, options) {
  rmSync(REPORT, { force: true });
  const isGreen = check(name, command, options);
  if (!existsSync(REPORT)) return;
  const { passed, failed } = count(JSON.parse(readFileSync(REPORT, 'utf8')));
  total.passed += passed;
  // A red suite has been counted once already.
  total.failed += isGreen ? failed : Math.max(0, failed - 1);
}

const jestCounts = (report) => ({ passed: report.numPassedTests, failed: report.numFailedTests });
const playwrightCounts = ({ stats }) => ({ passed: stats.expected, failed: stats.unexpected });

mkdirSync('.cache', { recursive: true });
process.env.PLAYWRIGHT_JSON_OUTPUT_FILE = REPORT;

check('Lint', 'npx eslint . --max-warnings 0');
check('Format', 'npx prettier --check .');
check('Route types', 'npx expo customize tsconfig.json', { cwd: 'apps/mobile' });
for (const project of ['packages/shared', 'apps/api', 'apps/mobile', 'bench']) {
  check(`Types of ${project}`, `npx tsc -p ${project}`);
}
suite(
  'Rules, API and sync',
  `npx vitest run --reporter=default --reporter=json --outputFile="${REPORT}"`,
  jestCounts,
);
suite('Screens, as iOS and Android', `npx jest --json --outputFile="${REPORT}"`, jestCounts, {
  cwd: 'apps/mobile',
});
if (check('Build', 'node scripts/build.mjs')) {
  suite('Browser', 'npx playwright test --reporter=list,json', playwrightCounts);
}

if (failures.length > 0) console.log(`\nFailed: ${failures.join('; ')}`);
console.log(`\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = failures.length > 0 ? 1 : 0;

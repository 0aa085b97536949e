import { randomBytes } from 'node:crypto';
import { text } from 'node:stream/consumers';
import type { Command } from 'commander';
import type { Manifest } from './backup-format';

// Each command loads its own code, so that help and mistakes answer at once.

function describe({ rows }: Manifest): string {
  return `accounts: ${rows.auth_user}, synced rows: ${rows.synced_row}`;
}

async function runBackup(file: string): Promise<void> {
  const { withDatabase } = await import('../db/open');
  const { backUp } = await import('./backup');
  const manifest = await withDatabase((db, settings) => backUp(db, settings, file));
  console.log(`Backed up to ${file} (${describe(manifest)}).`);
}

async function runRestore(file: string, options: { replace?: boolean }): Promise<void> {
  const { withDatabase } = await import('../db/open');
  const { restore } = await import('./restore');
  const manifest = await withDatabase((db, settings) => restore(db, settings, file, options));
  console.log(`Restored the backup of ${manifest.createdAt} (${describe(manifest)}).`);
}

async function runPasswordReset(email: string, { stdin }: { stdin?: boolean }): Promise<void> {
  const { withDatabase } = await import('../db/open');
  const { resetPassword } = await import('./reset-password');
  const password = stdin
    ? (await text(process.stdin)).replace(/\r?\n$/, '')
    : randomBytes(12).toString('base64url');
  await withDatabase((db) => resetPassword(db, email, password));
  console.log(stdin ? 'The password is changed.' : `The new password is ${password}`);
}

export function addOperatorCommands(program: Command): void {
  program
    .command('serve')
    .description('serve the API and the web app on one port')
    .action(async () => (await import('./serve')).serve());
  program
    .command('backup')
    .description('write the database and the videos to one file')
    .argument('<file>', 'the .tar.gz file to create')
    .action(runBackup);
  program
    .command('restore')
    .description('load a backup; devices then send again what it lacks')
    .argument('<file>', 'a file made by "powerlog backup"')
    .option('--replace', 'overwrite the accounts and videos that the server has now')
    .action(runRestore);
  program
    .command('reset-password')
    .description('give an account a new password, and sign its devices out')
    .argument('<email>', "the account's email")
    .option('--stdin', 'read the password from standard input, instead of making one up')
    .action(runPasswordReset);
}

#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { program } from 'commander';
import { serveCommand } from './commands/serve.js';
import { addSiteCommand } from './commands/site.js';
import { describeSettings } from './config.js';

const { version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url)));

program
    .name('tcb')
    .version(version)
    .description('Team Collaboration Builder: a self-hosted workspace.')
    .addHelpText('after', () => `\nSettings, as environment variables:\n${describeSettings()}`);

program.command('serve').description('serve the API and the web app').action(serveCommand);

program
    .command('sign-in-code')
    .description('issue a code with which someone signs in or resets their password')
    .argument('<email>', "the account's address")
    .action(async (email) => (await import('./commands/signInCode.js')).signInCodeCommand(email));

program
    .command('backup')
    .description('save the database and the files to one archive; the server may keep running')
    .argument('<file>', 'such as team.tar.gz')
    .action(async (file) => (await import('./commands/backups.js')).backupCommand(file));

program
    .command('restore')
    .description('load an archive into an empty installation, on SQLite or PostgreSQL')
    .argument('<file>')
    .action(async (file) => (await import('./commands/backups.js')).restoreCommand(file));

addSiteCommand(program);

await program.parseAsync().catch((error) => program.error(`tcb: ${error.message || error.code}`));

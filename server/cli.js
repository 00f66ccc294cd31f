#!/usr/bin/env node
import { program } from 'commander';
import { formatCode } from '@tcb/domain/codes';
import { email as emailSchema } from '@tcb/domain/schemas/fields';
import { openServices, startServer } from './app.js';
import { readConfig } from './config.js';
import { issueCode } from './features/auth/codes.js';
import { findUserByEmail } from './features/auth/users.js';

program.name('tcb').description('Team Collaboration Builder. Settings come from the environment.');

program
    .command('serve')
    .description('serve the API and the web app')
    .action(async () => {
        const server = await startServer(readConfig(process.env));
        console.log(`Team Collaboration Builder is running at ${server.url}`);
        for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.close);
    });

program
    .command('sign-in-code')
    .description('issue a code with which someone signs in or resets their password')
    .argument('<email>', "the account's address")
    .action(async (email) => {
        const services = await openServices(readConfig(process.env));
        try {
            const user = await findUserByEmail(services.db, emailSchema.safeParse(email).data ?? email);
            if (!user) throw new Error(`No account has the address ${email}`);
            const { code } = await issueCode(services, user.id, 'operator');
            console.log(`${formatCode(code)} (works once, for 10 minutes)`);
        } finally {
            await services.close();
        }
    });

await program.parseAsync().catch((error) => program.error(`tcb: ${error.message || error.code}`));

import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

async function asAdministrator(url, statement) {
    const client = new pg.Client(url);
    await client.connect();
    await client.query(statement).finally(() => client.end());
}

/** Settings for an empty installation: on PostgreSQL if `postgresUrl` names a server, otherwise on SQLite. */
export async function emptyInstallation(postgresUrl = process.env.TEST_DATABASE_URL) {
    const settings = { DATA_DIR: await mkdtemp(path.join(tmpdir(), 'tcb-')) };
    const name = `tcb_test_${randomUUID().replaceAll('-', '')}`;
    if (postgresUrl) {
        await asAdministrator(postgresUrl, `create database ${name}`);
        settings.DATABASE_URL = Object.assign(new URL(postgresUrl), { pathname: name }).href;
    }
    return {
        settings,
        async remove() {
            if (postgresUrl) await asAdministrator(postgresUrl, `drop database ${name} with (force)`);
            await rm(settings.DATA_DIR, { recursive: true, force: true });
        },
    };
}

import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

async function asAdministrator(url, statement) {
    const client = new pg.Client(url);
    await client.connect();
    await client.query(statement).finally(() => client.end());
}

/** Settings for an empty installation: on PostgreSQL if `postgresUrl` names a server, otherwise on SQLite. */
export async function emptyInstallation(postgresUrl = process.env.TEST_DATABASE_URL, template = 'template1') {
    const settings = { DATA_DIR: await mkdtemp(path.join(tmpdir(), 'tcb-')) };
    const name = `tcb_test_${randomUUID().replaceAll('-', '')}`;
    if (postgresUrl) {
        await asAdministrator(postgresUrl, `create database ${name} template ${template}`);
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

/** The same, holding all that a stopped installation holds. */
export async function copyOfInstallation({ DATA_DIR, DATABASE_URL }, postgresUrl) {
    const copy = await emptyInstallation(postgresUrl, DATABASE_URL && new URL(DATABASE_URL).pathname.slice(1));
    await cp(DATA_DIR, copy.settings.DATA_DIR, { recursive: true });
    return copy;
}

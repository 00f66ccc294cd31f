import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

const newSecret = () => randomBytes(32).toString('hex');

async function fromFile(file) {
    try {
        await writeFile(file, newSecret(), { flag: 'wx', mode: 0o600, flush: true });
    } catch (error) {
        if (error.code !== 'EEXIST') throw error;
    }
    const secret = await readFile(file, 'utf8');
    if (secret.length < 32)
        throw new Error(`${file} is damaged. Delete it to make a new one, which signs everyone out.`);
    return secret;
}

async function fromDatabase(db) {
    await db
        .insertInto('secrets')
        .values({ name: 'tokens', value: newSecret() })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    return (await db.selectFrom('secrets').select('value').where('name', '=', 'tokens').executeTakeFirstOrThrow())
        .value;
}

/** What signs tokens. It is made on first use, and kept in PostgreSQL where several servers must agree on it. */
export const loadSecret = ({ databaseUrl, dataDir }, db) =>
    databaseUrl ? fromDatabase(db) : fromFile(path.join(dataDir, 'secret'));

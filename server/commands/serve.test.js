import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'kysely';
import { Client, smallTeam } from '../testing/client.js';
import { spawnServer } from '../testing/process.js';
import { useServer } from '../testing/server.js';
import { ROOT, tcb } from '../testing/tcb.js';

const server = useServer({ RATE_LIMITS: 'on', TRUSTED_PROXIES: '127.0.0.1' });

test('a wrong setting or a taken port gets a one-line cause', async () => {
    const cases = [
        [{ PORT: 'eighty' }, 'PORT must be a number'],
        [{ PUBLIC_URL: 'team.example.com' }, 'PUBLIC_URL must be an address like https://team.example.com'],
        [{ PORT: new URL(server.url).port }, 'is taken'],
    ];
    for (const [settings, cause] of cases) {
        const { code, stderr } = await tcb(['serve'], { ...server.settings, ...settings });
        assert.deepEqual([code, stderr.trim().split('\n').length], [1, 1]);
        assert.ok(stderr.includes(cause), stderr);
    }
});

test('a database from a newer version is refused untouched', async () => {
    const { writer } = server.services.database;
    await sql`insert into kysely_migration values ('999-future', '2099-01-01T00:00:00.000Z')`.execute(writer);
    assert.match((await tcb(['serve'], { ...server.settings, PORT: '0' })).stderr, /belongs to a newer version/);
    assert.equal(
        (await sql`delete from kysely_migration where name = '999-future'`.execute(writer)).numAffectedRows,
        1n,
    );
});

test("behind a trusted proxy, guesses are counted by the client's own address", async () => {
    const guess = (address) =>
        new Client(server.url).request(
            'POST',
            '/auth/login',
            { email: 'a@example.com', password: 'guess' },
            { 'x-forwarded-for': address },
        );
    for (let tries = 0; tries < 10; tries++) await guess('127.0.0.2');
    assert.deepEqual([(await guess('127.0.0.2')).status, (await guess('127.0.0.3')).status], [429, 401]);
});

test('SIGTERM answers every write that it has begun, and exits cleanly', async (t) => {
    const stopping = await spawnServer(ROOT);
    t.after(stopping.remove);
    const { admin, threadId } = await smallTeam(stopping);
    const socket = await admin.connect();
    for (let n = 0; n < 1000; n++) socket.send({ type: 'message.send', id: randomUUID(), threadId, text: `n${n}` });
    await socket.next(({ type }) => type === 'ack');

    assert.deepEqual([await stopping.stop('SIGTERM'), await socket.closed], [0, 1001]);

    await stopping.start();
    assert.equal(
        (await admin.get(`/threads/${threadId}`)).lastSeq,
        socket.frames.filter(({ type }) => type === 'ack').length,
    );
});

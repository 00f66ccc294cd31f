import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { allRows, idsIn } from '../../testing/leaks/evidence.js';
import { knownIds } from '../../testing/leaks/knownIds.js';
import { MARKERS, plantMarkers } from '../../testing/leaks/planting.js';
import { documentedRoutes } from '../../testing/leaks/requests.js';
import { walk } from '../../testing/leaks/walking.js';
import { buildWorld } from '../../testing/leaks/world.js';
import { startMailbox } from '../../testing/mailbox.js';
import { useServer } from '../../testing/server.js';
import { mailUnread } from '../notifications/mailing.js';

const mailbox = await startMailbox();
after(mailbox.close);
const server = useServer(mailbox.settings);

/** Tries every id in every place, where the usual walk tries those of the tables that fit. It takes minutes. */
const IS_FULL_WALK = process.env.LEAK_WALK === 'full';

/** The only writes that may succeed for a guest on what someone else made, and only on what the guest can see. */
const GUEST_WRITES = [
    'POST /files',
    'POST /files/{id}/comments',
    // It does nothing to a file that is not in the bin, and the bin hides other people's files.
    'POST /files/{id}/restore',
    'POST /forms/{id}/submissions',
    'POST /topics',
    'POST /topics/{id}/comments',
    'POST /topics/{id}/receipts',
    'PUT /topics/{id}/following',
];

/** Writes that succeed whatever id they are given: they touch the caller's own rows, or list what they refused. */
const HARMLESS_WRITES = [
    'PATCH /me',
    'POST /me/sign-in-code',
    'POST /me/address-mail',
    'DELETE /me/devices/{id}',
    'POST /workspaces',
    'POST /spaces/visits',
    'POST /notifications/read',
    'PATCH /notifications/settings',
    'POST /board/moves',
];

/** These take no record's id, and would end the walker's own sign-in or membership. */
const ENDS_THE_WALK = /^POST \/(auth\/|workspace\/leave)/;

/** Record types that have no rows of their own to load. */
const NEVER_LOADED = ['fileVersion', 'fileReceipts'];

async function unplantedTypes({ db, records }, rows) {
    const ids = [...new Set(idsIn(JSON.stringify(rows)))];
    const unplanted = [];
    for (const { name } of records.types) {
        if (!NEVER_LOADED.includes(name) && (await records.load(db, name, ids, [])).size === 0) unplanted.push(name);
    }
    return unplanted;
}

function idsOfOthers(rows, { outsiders, stranger }) {
    const accounts = rows.filter(
        ({ table, row }) => table === 'users' && outsiders.some(({ client }) => client.email === row.email),
    );
    const own = new Set([stranger.workspaceId, ...accounts.map(({ row }) => row.id)]);
    return knownIds(rows, ({ table, row }) => own.has(table === 'devices' ? row.userId : (row.workspaceId ?? row.id)));
}

/** A hidden id must get the answer of an id that names nothing, and no write may succeed unless it is listed. */
function* wrongOutcomes({ client }, { tries, seenIds }) {
    for (const { route, unknown, outcomes, isAside } of tries) {
        const isHarmless = route.isRead || isAside || HARMLESS_WRITES.includes(route.name);
        const isForGuests = GUEST_WRITES.includes(route.name);
        if (unknown.status < 300 && !isHarmless && !isForGuests && !client.isStranger) yield `may call ${route.name}`;
        for (const { triedId, status, about } of outcomes) {
            const isHidden = !seenIds.has(triedId);
            if (isHidden && status !== unknown.status) yield `got ${status}, not ${unknown.status}, from ${about}`;
            if (status < 300 && !isHarmless && (isHidden || !isForGuests)) yield `may call ${about}`;
        }
    }
}

/** All that reached an outsider without their asking for a record, by channel. */
async function overheardBy({ client, socket, cursor }, threadId) {
    const id = randomUUID();
    socket.send({ type: 'message.send', id, threadId, text: 'From outside' });
    assert.equal((await socket.next((frame) => frame.id === id)).type, 'error');
    socket.close();
    return {
        'the socket': socket.frames,
        'the feed': await client.get(`/changes?cursor=${cursor}`),
        'the inbox': await client.all('/notifications'),
        search: await Promise.all(Object.values(MARKERS).map((marker) => client.get(`/search?q=${marker}`))),
        mail: mailbox.mails
            .filter(({ recipients }) => recipients.includes(client.email))
            .map(({ subject, text }) => subject + text),
    };
}

const internalOnes = (rows) =>
    rows
        .map((each) => JSON.stringify(each))
        .filter((row) => row.includes(MARKERS.internal))
        .sort();

test('nothing leaks to a guest, a guest of another space, a removed guest or another workspace', async (t) => {
    const world = await buildWorld(server, mailbox);
    await plantMarkers(world);
    await mailUnread(server.services, Date.now() + 86_400_000);
    const rows = await allRows(server.services.db);
    const unplanted = await unplantedTypes(server.services, rows);
    const problems = new Set(unplanted.map((type) => `Plant a ${type} in server/testing/leaks/planting.js`));

    const routes = (await documentedRoutes(world.admin)).filter(({ name }) => !ENDS_THE_WALK.test(name));
    const [reads, writes] = [routes.filter(({ isRead }) => isRead), routes.filter(({ isRead }) => !isRead)];
    const { all, fitting, tableOf } = idsOfOthers(rows, world);
    const idsFor = (route, slot) => (IS_FULL_WALK ? all : fitting(route.subjectOf(slot)));

    for (const outsider of [world.preview, ...world.outsiders]) {
        const { who, secrets, ownMarker } = outsider;
        const isPreview = outsider === world.preview;
        const walked = await walk(outsider, isPreview ? reads : [...reads, ...writes], { idsFor, tableOf });
        t.diagnostic(`${who}: ${walked.count} requests, from ${all.length} ids`);
        assert.equal(walked.sawOwnMarker, Boolean(ownMarker), `${who} should see their own space and no other`);
        for (const problem of [...walked.problems, ...wrongOutcomes(outsider, walked)])
            problems.add(`${who} ${problem}`);
        if (isPreview) {
            assert.deepEqual(await allRows(server.services.db), rows, 'A preview must leave no trace');
            continue;
        }

        for (const [channel, content] of Object.entries(await overheardBy(outsider, world.threadId))) {
            const text = JSON.stringify(content);
            for (const secret of secrets)
                if (text.includes(secret)) problems.add(`${who} got ${secret} from ${channel}`);
            if (ownMarker) assert.ok(text.includes(ownMarker), `${who} heard nothing of their space from ${channel}`);
        }
    }
    assert.deepEqual([...problems], []);
    assert.deepEqual(internalOnes(await allRows(server.services.db)), internalOnes(rows));

    world.stranger.workspaceId = world.admin.workspaceId;
    assert.equal(await world.stranger.status('GET', '/members'), 404);
});

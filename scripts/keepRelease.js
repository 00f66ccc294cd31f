// Keeps this release's stored data as a fixture. See server/testing/releases/README.md.
import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { spawnServer } from '../server/testing/process.js';
import { readWorkspace, signInToDemo } from '../server/testing/releases/index.js';
import { tcb } from '../server/testing/tcb.js';
import { seedDemo } from './demo/index.js';
import { ROOT, run } from './lib/run.js';

const { version } = JSON.parse(readFileSync(path.join(ROOT, 'package.json')));
const folder = path.join(ROOT, 'server/testing/releases', version);
mkdirSync(folder, { recursive: true });

/** A message, a comment, a task edit and a draft, as the outbox stores them, and what the server then answers. */
function unsentWork({ user, member }, seen) {
    const [[thread], [topic], [task]] = [seen['/threads'], seen['/topics'], seen['/tasks']];
    const [messageId, commentId] = [randomUUID(), randomUUID()];
    const create = (kind, id, fields) => ({ kind, type: kind, id, creates: true, needs: [], ...fields });
    const writes = [
        create('message', messageId, {
            body: { id: messageId, threadId: thread.id, text: '지하 2층', attachmentIds: [] },
            patch: { attachments: [] },
        }),
        create('comment', commentId, {
            method: 'POST',
            path: `/topics/${topic.id}/comments`,
            body: { id: commentId, body: 'Seen it', attachmentIds: [] },
            patch: { topicId: topic.id, attachments: [] },
        }),
        {
            kind: 'edit',
            type: 'task',
            id: task.id,
            method: 'PATCH',
            path: `/tasks/${task.id}`,
            body: { title: 'Renamed offline', baseVersion: task.version },
            needs: [],
            patch: { title: 'Renamed offline' },
        },
    ].map((write, index) => ({
        ...write,
        key: randomUUID(),
        order: index + 1,
        madeAt: new Date().toISOString(),
        authorId: member.id,
    }));
    const keyOf = (kind, name) => [kind, 'SERVER', user.id, member.workspaceId, name].join('|');
    return {
        storage: {
            ...Object.fromEntries(writes.map((write) => [keyOf('outbox', write.key), write])),
            [keyOf('draft', thread.id)]: 'Half a thought',
        },
        drafts: { [thread.id]: 'Half a thought' },
        outcomes: {
            [`/threads/${thread.id}`]: { lastMessage: { id: messageId, text: '지하 2층' } },
            [`/topics/${topic.id}`]: { commentCount: topic.commentCount + 1 },
            [`/tasks/${task.id}`]: { title: 'Renamed offline' },
        },
    };
}

const server = await spawnServer(ROOT);
try {
    await seedDemo(server);
    const mina = await signInToDemo(server);
    const seen = await readWorkspace(mina);
    writeFileSync(path.join(folder, 'seen.json.gz'), gzipSync(JSON.stringify(seen)), { flag: 'wx' });
    writeFileSync(path.join(folder, 'device.json'), JSON.stringify(unsentWork(await mina.get('/me'), seen), null, 4));
    await server.stop('SIGTERM');
    await tcb(['backup', path.join(folder, 'backup.tar.gz')], server.settings);
    await run(['tar', '-czf', path.join(folder, 'data.tar.gz'), '-C', server.settings.DATA_DIR, 'tcb.sqlite', 'files']);
} finally {
    await server.remove();
}

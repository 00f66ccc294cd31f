import { mayViewFiles } from '@tcb/domain/files';
import { pick } from '../../platform/database/rows.js';
import { forbidden } from '../../platform/errors.js';
import { mentionedIn } from '../members/mentions.js';
import { notify, refreshNotices, retract } from '../notifications/notify.js';
import { findChangeable, findListed } from './finding.js';
import { loadWithFile } from './record.js';
import { withSomeStaff } from './telling.js';

export const commentType = {
    name: 'fileComment',
    load: loadWithFile('fileComments', 'authorId'),
    canView: mayViewFiles,
    present: (row) =>
        pick(row, ['id', 'fileId', 'authorId', 'body', 'versionNumber', 'createdAt', 'editedAt', 'version']),
    searchGroup: 'comments',
    searchText: (row) => row.body,
    describe: (row) => ({ title: row.fileName, text: `${row.personName}: ${row.body}`, link: `/files/${row.fileId}` }),
};

const commentsOn = (db, file) => db.selectFrom('fileComments').where('fileId', '=', file.id);

export async function listComments(scope, { params, query }) {
    const comments = commentsOn(scope.db, await findListed(scope, params.id));
    return scope.page('fileComment', comments, query, { by: 'createdAt', direction: 'desc' });
}

/** Whoever put the file or a version there, asked for its approval or commented on it. */
async function followersOf(tx, file) {
    const from = (table, column) => tx.db.selectFrom(table).select(`${column} as id`).where('fileId', '=', file.id);
    const rows = await from('fileComments', 'authorId')
        .union(from('fileVersions', 'uploaderId'))
        .union(from('fileApprovals', 'askedBy'))
        .execute();
    return [file.ownerId, ...rows.map(({ id }) => id)];
}

export async function addComment(tx, { params, body: { id, body } }) {
    const file = await findChangeable(tx, params.id);
    const { audience, versionNumber } = file;
    const comment = { id, fileId: file.id, versionNumber, authorId: tx.viewer.id, body, createdAt: tx.now };
    await tx.db.insertInto('fileComments').values(comment).execute();
    tx.changed('fileComment', id, audience);
    tx.index('fileComment', { ...comment, audience });

    const notice = { about: { type: 'fileComment', id }, group: `fileComments:${file.id}` };
    const followers = await followersOf(tx, file);
    const to = tx.viewer.isGuest ? await withSomeStaff(tx, file, followers) : followers;
    await notify(tx, { ...notice, kind: 'comment', to });
    await notify(tx, { ...notice, kind: 'mention', to: await mentionedIn(tx, body, audience) });
    return id;
}

async function findOpenComment(tx, id) {
    const comment = await tx.row('fileComment', id);
    await findChangeable(tx, comment.fileId);
    return comment;
}

export async function editComment(tx, { params, body: { body } }) {
    const comment = await findOpenComment(tx, params.id);
    if (comment.authorId !== tx.viewer.id) throw forbidden('Only its author may edit a comment');
    await tx.update('fileComments', 'fileComment', comment, { body, editedAt: tx.now });
    tx.index('fileComment', { ...comment, body });
    await refreshNotices(tx, { type: 'fileComment', id: comment.id });
    return comment.id;
}

export async function deleteComment(tx, { params }) {
    const { id, authorId, audience } = await findOpenComment(tx, params.id);
    if (authorId !== tx.viewer.id) tx.demand('delete', 'file');
    await tx.db.deleteFrom('fileComments').where('id', '=', id).execute();
    tx.changed('fileComment', id, audience);
    tx.unindex('fileComment', id);
    await retract(tx, { type: 'fileComment', id });
}

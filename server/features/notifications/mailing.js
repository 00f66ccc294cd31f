import { DAY_MS } from '@tcb/domain/dates';
import { findUser } from '../auth/users.js';
import { digestOf } from './digest.js';

const RETRY_DELAY_MS = 10 * 60_000;
const RETRIED_FOR_MS = DAY_MS;
const MOST_MEMBERS_A_RUN = 500;

const instantAt = (ms) => new Date(ms).toISOString();

/**
 * Takes all of a member's unmailed notifications, due or not, so that they get one mail and not one a minute.
 * Taking them before sending means that neither a crash nor a second server mails anything twice.
 */
async function takeDigest(tx, memberId) {
    const taken = await tx.db
        .updateTable('notifications')
        .set({ mailDueAt: null })
        .where((eb) => eb.and({ memberId, unread: true }))
        .where('mailDueAt', 'is not', null)
        .returning('id')
        .execute();
    if (!(await tx.viewerOf(memberId))) return null;
    await tx.actAs(memberId);
    const { email, emailProvedAt } = await findUser(tx.db, tx.viewer.userId);
    const { mail, mutedKinds } = await tx.row('notificationSettings', memberId);
    if (!emailProvedAt || !mail) return null;

    const visible = await tx.records(
        'notification',
        taken.map((row) => row.id),
    );
    const missed = visible
        .filter(({ kind }) => !mutedKinds.includes(kind))
        .sort((a, b) => b.createdAt.localeCompare(a.createdAt));
    if (missed.length === 0) return null;
    const workspace = await tx.row('workspace', tx.workspaceId);
    return {
        ids: missed.map(({ id }) => id),
        mail: { to: email, ...digestOf(missed, workspace, tx.services.config.publicUrl) },
    };
}

const putBack = (tx, ids, now) =>
    tx.db
        .updateTable('notifications')
        .set({ mailDueAt: instantAt(now + RETRY_DELAY_MS) })
        .where('id', 'in', ids)
        .where('unread', '=', true)
        .where('createdAt', '>', instantAt(now - RETRIED_FOR_MS))
        .execute();

/** Mails what has stayed unread, as each member may see it now. */
export async function mailUnread({ db, write, mailer }, now = Date.now()) {
    if (!mailer.enabled) return;
    const members = await db
        .selectFrom('notifications')
        .select(['workspaceId', 'memberId'])
        .distinct()
        .where('mailDueAt', '<=', instantAt(now))
        .limit(MOST_MEMBERS_A_RUN)
        .execute();
    for (const { workspaceId, memberId } of members) {
        const { result: digest } = await write(workspaceId, (tx) => takeDigest(tx, memberId));
        const outcome = digest && (await mailer.attempt(digest.mail));
        if (outcome === 'deferred' || outcome === 'unreachable')
            await write(workspaceId, (tx) => putBack(tx, digest.ids, now));
        // A mail server that is down would make each of the others wait for its timeout.
        if (outcome === 'unreachable') return;
    }
}

import { randomUUID } from 'node:crypto';
import { audiences } from '@tcb/domain/audiences';
import { NOTIFICATION_KINDS } from '@tcb/domain/notifications';
import { insertRows, prepared } from '../../platform/database/prepared.js';
import { groupRows } from '../../platform/database/rows.js';

/** How long a notification stays unread before it goes out by mail. */
const MAIL_DELAY_MS = 15 * 60_000;

/** The values that make a row read. Nothing that was read is mailed. */
export const READ = (eb) => ({ unread: false, mailDueAt: null, version: eb('version', '+', 1) });

export function tellOwners(tx, rows) {
    for (const { id, memberId } of rows) tx.changed('notification', id, audiences.member(memberId));
}

async function thoseWhoSee(tx, memberIds, about) {
    const { records } = tx.services;
    const subject = (await records.load(tx.db, about.type, [about.id], memberIds)).get(about.id);
    const readers = [];
    for (const memberId of subject ? memberIds : []) {
        const viewer = await tx.viewerOf(memberId);
        if (!viewer || !records.isVisible(viewer, about.type, subject)) continue;
        const seenThrough = viewer.audiences.has(subject.audience) ? subject.audience : audiences.member(memberId);
        readers.push({ memberId, seenThrough });
    }
    return readers;
}

// Only the same kind or the same record gives way, so that a later comment never swallows a mention.
const deleteReplaced = prepared((db, p) =>
    db
        .deleteFrom('notifications')
        .where('group', '=', p.group)
        .where('unread', '=', true)
        .where('memberId', 'in', p.memberIds)
        .where((eb) => eb('kind', '=', p.kind).or('aboutId', '=', p.aboutId))
        .returning(['id', 'memberId', 'mailDueAt', 'version']),
);

const COLUMNS = {
    id: 'text',
    workspaceId: 'text',
    memberId: 'text',
    kind: 'text',
    aboutType: 'text',
    aboutId: 'text',
    seenThrough: 'text',
    group: 'text',
    unread: 'boolean',
    mailDueAt: 'text',
    createdAt: 'text',
    version: 'integer',
};

const insertNotifications = prepared((db, p) => insertRows(db, 'notifications', p.rows, COLUMNS));

/**
 * Puts a pointer to the record `about` into the inboxes of the members `to`, skipping the actor and anyone
 * who cannot see it. No text is stored: the type's `describe` gives it whenever the notification is read.
 * `group` names a conversation, in which a later notification replaces an unread earlier one.
 */
export async function notify(tx, { kind, to, about, group = null, includeActor = false }) {
    if (!NOTIFICATION_KINDS.includes(kind)) throw new Error(`"${kind}" is not in NOTIFICATION_KINDS`);
    const memberIds = [...new Set(to)].filter((id) => id && (includeActor || id !== tx.viewer?.id));
    const readers = memberIds.length > 0 ? await thoseWhoSee(tx, memberIds, about) : [];
    if (readers.length === 0) return;

    const readerIds = readers.map((reader) => reader.memberId);
    const replaced = group ? await deleteReplaced(tx.db, { memberIds: readerIds, kind, aboutId: about.id, group }) : [];
    const replacedOf = groupRows(replaced, 'memberId');
    const mailDueAt = tx.services.mailer.enabled ? new Date(Date.parse(tx.now) + MAIL_DELAY_MS).toISOString() : null;
    const rows = readers.map((reader) => {
        // Taking over the id keeps a long conversation to one entry in the feed, and one alert on a phone.
        const [earlier] = replacedOf(reader.memberId);
        return {
            ...reader,
            id: earlier?.id ?? randomUUID(),
            workspaceId: tx.workspaceId,
            kind,
            aboutType: about.type,
            aboutId: about.id,
            group,
            unread: true,
            mailDueAt: earlier?.mailDueAt ?? mailDueAt,
            createdAt: tx.now,
            version: (earlier?.version ?? 0) + 1,
        };
    });
    await insertNotifications(tx.db, { rows });
    tellOwners(tx, [...replaced, ...rows]);
    // The record follows as a change. This tells a new one, which deserves an alert, from one that was edited.
    for (const { id, memberId } of rows) tx.announce(audiences.member(memberId), { type: 'notification.new', id });
}

const isAbout =
    ({ type, id, ids = [id] }) =>
    (eb) =>
        eb.and([eb('aboutId', 'in', ids), eb('aboutType', '=', type)]);

/** Removes the notifications about a deleted record. `about` is `{ type, id }`, or `{ type, ids }` for many. */
export async function retract(tx, about) {
    const deleting = tx.db.deleteFrom('notifications').where(isAbout(about));
    tellOwners(tx, await deleting.returning(['id', 'memberId']).execute());
}

/** Has devices take the notifications about a record afresh, after its text or who may see it changed. */
export async function refreshNotices(tx, about) {
    const selecting = tx.db.selectFrom('notifications').where(isAbout(about));
    tellOwners(tx, await selecting.select(['id', 'memberId']).execute());
}

/** The unread notifications about a record. */
export const unreadAbout = (tx, about) =>
    tx.db
        .selectFrom('notifications')
        .select(['id', 'memberId', 'kind'])
        .where(isAbout(about))
        .where('unread', '=', true)
        .execute();

/** What a member's unread notifications in one conversation are about. */
export const unreadInGroup = (tx, memberId, group) =>
    tx.db
        .selectFrom('notifications')
        .select('aboutId')
        .where((eb) => eb.and({ group, unread: true, memberId }))
        .execute();

/** Points notifications at an earlier record that they also stood for, except where its member has had that one. */
export async function pointBack(tx, ids, { about, createdAt }) {
    const toldAlready = tx.db.selectFrom('notifications').select('memberId').where(isAbout(about));
    const moving = tx.db
        .updateTable('notifications')
        .set((eb) => ({ aboutId: about.id, createdAt, version: eb('version', '+', 1) }))
        .where('id', 'in', ids)
        .where('memberId', 'not in', toldAlready);
    tellOwners(tx, await moving.returning(['id', 'memberId']).execute());
}

/** For when the member has acted on the record itself. */
export async function markSeen(tx, memberId, about) {
    const reading = tx.db
        .updateTable('notifications')
        .set(READ)
        .where(isAbout(about))
        .where((eb) => eb.and({ memberId, unread: true }));
    tellOwners(tx, await reading.returning(['id', 'memberId']).execute());
}

const readGroup = prepared((db, p) =>
    db
        .updateTable('notifications')
        .set(READ)
        .where('group', '=', p.group)
        .where('unread', '=', true)
        .where('memberId', '=', p.memberId)
        .returning(['id', 'memberId']),
);

/** For when the member has seen the conversation itself. */
export async function markGroupRead(tx, memberId, group) {
    tellOwners(tx, await readGroup(tx.db, { memberId, group }));
}

import { randomUUID } from 'node:crypto';
import { audiences } from '@tcb/domain/audiences';
import { findButton, mayChangeButtons, wordingFor } from '@tcb/domain/status';
import { rowsById } from '../../platform/database/rows.js';
import { forbidden } from '../../platform/errors.js';
import { setAttachments } from '../files/attachments.js';
import { refreshNotices, retract } from '../notifications/notify.js';
import { addUse, endUses, moveUses } from './guestUses.js';
import { addToTally, itemTypes, moveItems, statusOfType } from './moving.js';
import { demandPress, tellOfMove } from './pressing.js';
import { reassignItems } from './reassigning.js';
import { loadSet, loadSets } from './setRecord.js';
import { eraseSet, findMasterSet, insertSet } from './setRows.js';

// What topics, tasks and their containers call. A record type that has a status declares
// `status: { table, findOpen(tx, id), followerIds?(tx, row), afterMove?(tx, items, { fromId, toId }) }`,
// and may add `standInIds(tx, row)`: who hears of a move in the place of a missing owner.

export { pressStatus } from './pressing.js';

const NO_STATUS = { statusSetId: null, statusId: null, statusChangeId: null, statusAt: null, statusPressedAt: null };

const heldBy = (holderId) => (eb) => eb('holderId', '=', holderId);

/** The set that a topic's author chose or made, or nothing for no status. */
async function chosenSet(tx, topic, { statusSetId, buttons, startId }) {
    if (tx.viewer.isGuest) throw forbidden("Topics here use the space's status buttons");
    if (buttons) return insertSet(tx, { buttons, startId }, topic);
    if (!statusSetId) return undefined;
    const set = await findMasterSet(tx, statusSetId);
    await addUse(tx, { holderId: topic.id, audience: topic.audience, statusSetId });
    return set;
}

/** The status columns for an item that is about to be inserted. */
export async function startStatus(tx, type, item, container, choice = {}) {
    const isUsual = !choice.buttons && [undefined, container.statusSetId].includes(choice.statusSetId);
    const set = isUsual ? await loadSet(tx.db, container.statusSetId) : await chosenSet(tx, item, choice);
    const statusId = choice.statusId ?? set?.startId;
    if (statusId !== set?.startId) {
        demandPress({ viewer: tx.viewer, type, item: { ...item, statusId: set?.startId }, set }, { statusId });
    }
    if (!set) return { ...NO_STATUS, statusVersion: 0 };
    await addToTally(tx, type, { audience: item.audience, statusId }, 1);
    return { ...NO_STATUS, statusSetId: set.id, statusId, statusVersion: 1, statusAt: tx.now, statusPressedAt: tx.now };
}

/** Gives a topic other buttons, or none. It starts again at their starting button. */
export async function switchSet(tx, { params, body }) {
    const topic = await statusOfType(tx, 'topic').findOpen(tx, params.id);
    const before = await loadSet(tx.db, topic.statusSetId);
    if (!mayChangeButtons(tx.viewer, topic, before)) {
        throw forbidden("Changing this topic's buttons takes the right to edit topics");
    }
    if (!body.buttons && body.statusSetId === topic.statusSetId) return topic.id;
    await endUses(tx, heldBy(topic.id));
    const set = await chosenSet(tx, topic, body);
    const [from, to] = [findButton(before, topic.statusId), findButton(set, set?.startId)];
    const entry = { id: randomUUID(), kind: 'switch' };
    await moveItems(tx, 'topic', [topic], { from, to, entry });
    if (before?.topicId) await eraseSet(tx, before);
    await tellOfMove(tx, 'topic', topic, to, entry);
    return topic.id;
}

async function eraseHistory(tx, column, value) {
    const entries = await tx.db
        .deleteFrom('statusChanges')
        .where(column, '=', value)
        .returning(['id', 'audience', 'note', 'attachments'])
        .execute();
    await retract(tx, { type: 'statusChange', ids: entries.map((entry) => entry.id) });
    for (const { id, audience, note, attachments } of entries) {
        tx.changed('statusChange', id, audience);
        if (note) tx.unindex('statusChange', id);
        if (attachments.length > 0) await setAttachments(tx, { type: 'statusChange', id, audience }, []);
    }
}

export const historyOf = ({ db }, itemId) =>
    db.selectFrom('statusChanges').select(['byId', 'note', 'attachments']).where('itemId', '=', itemId).execute();

/** For an item that is leaving its audience for a part of it. */
export async function narrowHistory(tx, item, audience) {
    const narrowing = tx.db.updateTable('statusChanges').set({ audience }).where('itemId', '=', item.id);
    for (const { id, note, attachments } of await narrowing.returning(['id', 'note', 'attachments']).execute()) {
        tx.changed('statusChange', id, item.audience);
        if (note) tx.index('statusChange', { id, audience, note });
        const fileIds = attachments.map((file) => file.id);
        if (fileIds.length > 0) await setAttachments(tx, { type: 'statusChange', id, audience }, fileIds);
    }
}

/** The notifications of an item's presses carry its title, so this follows a change of that. */
export async function refreshStatusNotices(tx, itemId) {
    const entries = await tx.db.selectFrom('statusChanges').select('id').where('itemId', '=', itemId).execute();
    await refreshNotices(tx, { type: 'statusChange', ids: entries.map((entry) => entry.id) });
}

/** For an item that is about to be deleted, or with `keepHistory` to become a placeholder. */
export async function dropStatus(tx, type, item, { keepHistory = false } = {}) {
    const set = await loadSet(tx.db, item.statusSetId);
    await addToTally(tx, type, item, -1);
    await tx.db.updateTable(statusOfType(tx, type).table).set(NO_STATUS).where('id', '=', item.id).execute();
    await endUses(tx, heldBy(item.id));
    if (set?.topicId) await eraseSet(tx, set);
    await (keepHistory ? refreshStatusNotices(tx, item.id) : eraseHistory(tx, 'itemId', item.id));
}

/** For a project or space that is about to be deleted with all that it holds. */
export async function dropContainerStatus(tx, { id, audience }) {
    await endUses(tx, (eb) => eb('audience', '=', audience));
    for (const { status } of itemTypes(tx)) {
        const itemIds = tx.db.selectFrom(status.table).select('id').where('audience', '=', audience);
        await endUses(tx, (eb) => eb('holderId', 'in', itemIds));
    }
    const ownSets = await tx.db.selectFrom('statusSets').select('id').where('audience', '=', audience).execute();
    const ownSetIds = ownSets.map((set) => set.id);
    for (const set of await loadSets(tx.db, ownSetIds)) await eraseSet(tx, set);
    await tx.db.deleteFrom('statusTallies').where('audience', '=', audience).execute();
    for (const each of [audience, audiences.spaceStaff(id)]) await eraseHistory(tx, 'audience', each);
}

/** Adds each row's `button`, in a record type's `load`. */
export async function withButtons(db, rows) {
    const ids = [...new Set(rows.map((row) => row.statusId).filter(Boolean))];
    const buttons = new Map((await rowsById(db, 'statusButtons', ids)).map((button) => [button.id, button]));
    return rows.map((row) => ({ ...row, button: buttons.get(row.statusId) }));
}

/** The status of a row from `withButtons`, in the reader's wording. */
export const statusPill = ({ button }, viewer) => button && { label: wordingFor(viewer, button), color: button.color };

const defaultSetId = async (tx, containerType) =>
    (
        await tx.db
            .selectFrom('statusDefaults')
            .select('statusSetId')
            .where('workspaceId', '=', tx.workspaceId)
            .where('containerType', '=', containerType)
            .executeTakeFirstOrThrow()
    ).statusSetId;

/** The id of the set for a new project or space. */
export async function chooseContainerSet(tx, containerType, audience, chosenId) {
    const statusSetId = chosenId ? (await findMasterSet(tx, chosenId)).id : await defaultSetId(tx, containerType);
    await addUse(tx, { holderId: audience, audience, statusSetId });
    return statusSetId;
}

/** Moves what a container holds of its old set into the new one. The caller stores the new id. */
export async function changeContainerSet(tx, { audience, statusSetId: oldId }, { statusSetId = oldId, reassign }) {
    if (statusSetId === oldId) return;
    const into = await findMasterSet(tx, statusSetId);
    const { buttons: leaving } = await loadSet(tx.db, oldId);
    const movedIds = await reassignItems(tx, { leaving, into, reassign, audience });
    await moveUses(tx, (eb) => eb('holderId', 'in', [audience, ...movedIds]), statusSetId);
}

export const showStatusInSpace = (tx, { id, statusSetId }, audience) =>
    addUse(tx, { holderId: id, audience, statusSetId });

export const hideStatusInSpace = (tx, holderId, audience) => endUses(tx, (eb) => eb.and({ holderId, audience }));

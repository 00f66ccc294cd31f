import { isAdmin } from '@tcb/domain/access';
import { audiences } from '@tcb/domain/audiences';
import { findButton, mayChangeButtons } from '@tcb/domain/status';
import { conflict, forbidden, invalid } from '../../platform/errors.js';
import { addUse, moveUses } from './guestUses.js';
import { itemTypes, statusOfType } from './moving.js';
import { countInUse, itemsAt, reassignItems, stillInUse } from './reassigning.js';
import { buttonRows, eraseSet, findMasterSet, forgetTallies, insertSet, startOf, updateSet } from './setRows.js';

const CONTAINER_TABLES = { project: 'projects', space: 'spaces' };

export const createSet = async (tx, { body }) => (await insertSet(tx, body)).id;

async function findEditableSet(tx, id) {
    const set = await tx.row('statusSet', id);
    const mayEdit = set.topicId
        ? mayChangeButtons(tx.viewer, await statusOfType(tx, 'topic').findOpen(tx, set.topicId), set)
        : isAdmin(tx.viewer);
    if (!mayEdit) throw forbidden(set.topicId ? undefined : 'Only a workspace admin may do this');
    return set;
}

async function replaceButtons(tx, set, buttons, reassign) {
    const leaving = set.buttons.filter((button) => !findButton({ buttons }, button.id));
    await tx.db.deleteFrom('statusButtons').where('setId', '=', set.id).execute();
    await tx.db.insertInto('statusButtons').values(buttons).execute();
    await reassignItems(tx, { leaving, into: { buttons }, reassign });
    await forgetTallies(tx, leaving);

    // No item moves when a button becomes done, but what is counted from them does.
    for (const button of buttons.filter(({ id, isDone }) => findButton(set, id)?.isDone === !isDone)) {
        for (const { status } of itemTypes(tx)) {
            const items = await itemsAt(tx, status.table, button);
            if (items.length > 0) await status.afterMove?.(tx, items, { fromId: button.id, toId: button.id });
        }
    }
}

export async function editSet(tx, { params, body: { name, baseVersion, reassign, ...layout } }) {
    const set = await findEditableSet(tx, params.id);
    if (baseVersion !== undefined && baseVersion !== set.version) {
        throw conflict('Someone else has changed this set since you opened it', tx.present('statusSet', set));
    }
    const buttons = layout.buttons ? buttonRows(set.id, layout.buttons) : set.buttons;
    const startId = startOf(buttons, layout.startId ?? findButton({ buttons }, set.startId)?.id);
    if (layout.buttons) await replaceButtons(tx, set, buttons, reassign);
    const writerId = set.topicId && layout.buttons ? tx.viewer.id : set.writerId;
    await updateSet(tx, set, { name: name ?? set.name, startId, writerId });
    return set.id;
}

async function containersUsing(tx, set) {
    const found = [];
    for (const [type, table] of Object.entries(CONTAINER_TABLES)) {
        const rows = await tx.db
            .selectFrom(table)
            .select(['id', 'audience'])
            .where('workspaceId', '=', tx.workspaceId)
            .where('statusSetId', '=', set.id)
            .execute();
        found.push(...rows.map((row) => ({ type, table, row })));
    }
    return found;
}

export async function deleteSet(tx, { params, body: { replacementId, reassign } }) {
    const set = await tx.row('statusSet', params.id);
    if (set.topicId) throw forbidden('These buttons go when their topic is given others');
    const other = await tx.db
        .selectFrom('statusSets')
        .select('id')
        .where('audience', '=', set.audience)
        .where('id', '!=', set.id)
        .orderBy('createdAt')
        .limit(1)
        .executeTakeFirst();
    if (!other) throw forbidden('A workspace keeps at least one status set');
    if (replacementId === set.id) throw invalid('replacementId', 'Choose another set to take its place');

    const containers = await containersUsing(tx, set);
    const inUse = await countInUse(tx.db, set.buttons);
    if (!replacementId && containers.length + Object.keys(inUse).length > 0) {
        throw stillInUse(`${set.name} is in use. Choose the set that takes its place.`, inUse);
    }
    const into = await findMasterSet(tx, replacementId ?? other.id, 'replacementId');
    const statusSetId = into.id;
    await reassignItems(tx, { leaving: set.buttons, into, reassign });
    for (const { type, table, row } of containers) await tx.update(table, type, row, { statusSetId });
    await moveUses(tx, (eb) => eb('statusSetId', '=', set.id), statusSetId);
    await tx.db
        .updateTable('statusDefaults')
        .set({ statusSetId })
        .where('workspaceId', '=', tx.workspaceId)
        .where('statusSetId', '=', set.id)
        .execute();
    await eraseSet(tx, set);
    return set.id;
}

/** Turns one topic's buttons into a master set. The topic goes on using them. */
export async function keepSet(tx, { params, body: { name } }) {
    const set = await tx.row('statusSet', params.id);
    if (!set.topicId) throw conflict('These buttons are already a set', tx.present('statusSet', set));
    const audience = audiences.staff(tx.workspaceId);
    await addUse(tx, { holderId: set.topicId, audience: set.audience, statusSetId: set.id });
    await updateSet(tx, set, { name, audience, topicId: null, writerId: null, createdAt: tx.now });
    tx.changed('statusSet', set.id, audience);
    return set.id;
}

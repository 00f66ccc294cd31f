import { randomUUID } from 'node:crypto';
import { audiences } from '@tcb/domain/audiences';
import { findButton } from '@tcb/domain/status';
import { invalid } from '../../platform/errors.js';
import { spacesUsing } from './guestUses.js';

/** The rows for parsed buttons. */
export const buttonRows = (setId, buttons) =>
    buttons.map((button, order) => ({
        ...button,
        id: button.id ?? randomUUID(),
        setId,
        order,
        minLevel: button.who === 'level' ? button.minLevel : null,
        guestLabel: button.guestLabel || null,
    }));

export function startOf(buttons, startId = buttons[0].id) {
    if (!findButton({ buttons }, startId)) throw invalid('startId', 'Choose one of the buttons to start with');
    return startId;
}

/** Makes a master set, or with `topic` one for that topic alone. Returns it with its buttons. */
export async function insertSet(tx, { id = randomUUID(), name = '', buttons, startId, createdAt = tx.now }, topic) {
    const rows = buttonRows(id, buttons);
    const set = {
        id,
        workspaceId: tx.workspaceId,
        audience: topic?.audience ?? audiences.staff(tx.workspaceId),
        name,
        startId: startOf(rows, startId),
        topicId: topic?.id ?? null,
        writerId: topic ? tx.viewer.id : null,
        createdAt,
    };
    await tx.db.insertInto('statusSets').values(set).execute();
    await tx.db.insertInto('statusButtons').values(rows).execute();
    tx.changed('statusSet', id, set.audience);
    return { ...set, buttons: rows };
}

export async function updateSet(tx, set, values) {
    await tx.update('statusSets', 'statusSet', set, values);
    for (const audience of (await spacesUsing(tx.db, [set.id]))(set.id)) tx.changed('statusSet', set.id, audience);
}

export const forgetTallies = (tx, buttons) =>
    tx.db
        .deleteFrom('statusTallies')
        .where(
            'statusId',
            'in',
            buttons.map((button) => button.id),
        )
        .execute();

/** For a set that nothing uses any more. */
export async function eraseSet(tx, set) {
    await forgetTallies(tx, set.buttons);
    await tx.db.deleteFrom('statusSets').where('id', '=', set.id).execute();
    tx.changed('statusSet', set.id, set.audience);
}

/** A set of the workspace's master list, which the viewer can see. */
export async function findMasterSet(tx, id, field = 'statusSetId') {
    const [set] = await tx.rows('statusSet', [id]);
    if (!set || set.topicId) throw invalid(field, "Choose one of the workspace's status sets");
    return set;
}

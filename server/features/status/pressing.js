import { randomUUID } from 'node:crypto';
import { findButton, refusePress, statusGroup, UNDO_MS, whoseTurn } from '@tcb/domain/status';
import { conflict, forbidden, invalid } from '../../platform/errors.js';
import { setAttachments } from '../files/attachments.js';
import { mentionedIn } from '../members/mentions.js';
import { notify, retract } from '../notifications/notify.js';
import { moveItems, statusOfType } from './moving.js';
import { loadSet } from './setRecord.js';

const FIELD_OF_RULE = { note: 'note', photo: 'attachmentIds' };

/** Throws unless the domain's rules allow this press. */
export function demandPress(context, press) {
    const refusal = refusePress(context, press);
    if (refusal?.rule === 'who') throw forbidden(refusal.message);
    if (refusal) throw invalid(FIELD_OF_RULE[refusal.rule] ?? 'statusId', refusal.message);
}

/** `current` gives the caller's copy of the item. */
export async function demandUnmoved(item, { fromStatusId, statusVersion = item.statusVersion }, current) {
    if (fromStatusId === item.statusId && statusVersion === item.statusVersion) return;
    throw conflict('Its status has changed since you saw it', await current());
}

const lastEntryOf = (tx, item) =>
    tx.db
        .selectFrom('statusChanges')
        .selectAll()
        .where('itemId', '=', item.id)
        .where('seq', '=', item.statusVersion)
        .executeTakeFirst();

/** Notifies people of the history entry that brought an item to `button`. */
export async function tellOfMove(tx, type, item, button, { id, overruledId, note = '' }) {
    const notice = { about: { type: 'statusChange', id }, group: statusGroup(item.id) };
    const { followerIds, standInIds } = statusOfType(tx, type);
    const standIns = (await standInIds?.(tx, item)) ?? [];
    const waitedOn = [...whoseTurn(item, button), ...(button?.turn === 'owner' ? standIns : [])];
    const followers = (await followerIds?.(tx, item)) ?? [];
    const others = [...followers, ...standIns, overruledId].filter((each) => each && !waitedOn.includes(each));
    await notify(tx, { ...notice, kind: 'turn', to: waitedOn });
    await notify(tx, { ...notice, kind: 'status', to: others });
    // A guest may press a project's shared task, but has no word with that project's people.
    if (!tx.viewer.audiences.has(item.audience)) return;
    await notify(tx, { ...notice, kind: 'mention', to: await mentionedIn(tx, note, item.audience) });
}

/** Presses a button on a loaded row, as the transaction's viewer. Pressing the current one does nothing. */
export async function pressStatus(tx, type, item, press) {
    const { statusId, note = '', attachmentIds = [], pressId: id = randomUUID(), pressedAt = tx.now } = press;
    if (statusId === item.statusId) return;
    const set = await loadSet(tx.db, item.statusSetId);
    const parent = { type: 'statusChange', id, audience: item.audience };
    const attachments = attachmentIds.length > 0 ? await setAttachments(tx, parent, attachmentIds) : [];
    demandPress({ viewer: tx.viewer, type, item, set }, { statusId, note, attachments });

    const overruledId = (press.overrules && (await lastEntryOf(tx, item))?.byId) || null;
    const entry = { id, kind: 'press', note, attachments, overruledId };
    const [from, to] = [findButton(set, item.statusId), findButton(set, statusId)];
    await moveItems(tx, type, [item], { from, to, entry, pressedAt: pressedAt < tx.now ? pressedAt : tx.now });
    if (note && type === 'topic') tx.index('statusChange', { id, audience: item.audience, note });
    await tellOfMove(tx, type, item, to, entry);
}

function whyNoUndo(tx, last, pressId) {
    const isMine = last?.kind === 'press' && last.byId === tx.viewer.id && last.id === (pressId ?? last.id);
    if (!isMine) return 'Only your own press can be undone, and only while nothing has followed it';
    return Date.parse(tx.now) - Date.parse(last.at) > UNDO_MS.accepted ? 'It is too late to undo this press' : null;
}

/** Restores the status before the viewer's press, and how long it had stood there. */
export async function undoPress(tx, type, item, { pressId, undoId = randomUUID() }, current) {
    const last = await lastEntryOf(tx, item);
    const reason = whyNoUndo(tx, last, pressId);
    if (reason) throw conflict(reason, await current());
    const set = await loadSet(tx.db, item.statusSetId);
    const [from, to] = [findButton(set, item.statusId), findButton(set, last.fromButton.id)];
    if (!to) throw conflict('The status before this press has been deleted', await current());

    const entry = { id: undoId, kind: 'undo' };
    await moveItems(tx, type, [item], { from, to, entry, statusAt: last.enteredAt });
    // The stay that the press had ended goes on, so the chart must not count it.
    await tx.db.updateTable('statusChanges').set({ leftId: null }).where('id', '=', last.id).execute();
    await retract(tx, { type: 'statusChange', id: last.id });
    await tellOfMove(tx, type, item, to, entry);
}

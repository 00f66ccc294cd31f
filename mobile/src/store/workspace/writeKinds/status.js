import { t } from 'i18next';
import { findButton } from '@tcb/domain/status';
import { ApiError } from '../../../api/ApiError';
import { recordOf } from '../records';

/** The failure codes of a press that met a status which the presser had not seen. */
export const STALE = { moved: 'statusMoved', overtaken: 'statusOvertaken' };

const stale = (code) => new ApiError({ status: 409, code, message: t(`status.${code}`) });

// A write carries the `entry` that it will add to the history. The server's copy can arrive before the acknowledgement.
const overlay = (item, { entry, madeAt }) =>
    item.statusChangeId === entry.id
        ? item
        : {
              ...item,
              statusId: entry.to.id,
              statusVersion: entry.seq,
              statusChangeId: entry.id,
              statusAt: entry.statusAt ?? madeAt,
          };

/** A press made on top of my own change holds, whichever version that change was given in the end. */
function rebase(write, { statusChangeId, statusVersion }) {
    if (!statusChangeId || write.follows !== statusChangeId) return write;
    return { ...write, body: { ...write.body, statusVersion }, entry: { ...write.entry, seq: statusVersion + 1 } };
}

/** Whether a stale press has nothing left to do: it was undone, or someone else did the very same. */
async function isMoot({ store, outbox }, { body }, current) {
    const undo = store.getState().writes.find((each) => each.kind === 'undo' && each.body.pressId === body.pressId);
    if (undo) await outbox.discard(undo.key);
    return Boolean(undo) || (current.statusId === body.statusId && !body.note && body.attachmentIds.length === 0);
}

/** On a plain button the later press wins. One with rules is a decision, so its presser is asked again. */
async function sendPress(workspace, write, seen = {}) {
    try {
        return await workspace.send({ ...write, body: { ...write.body, pressedAt: write.madeAt, ...seen } });
    } catch (error) {
        const { current, at } = error;
        if (!current) throw error;
        if (await isMoot(workspace, write, current)) return { data: current, at };
        workspace.sync.applyAnswer(write, current, at);

        const set = recordOf(workspace.store.getState(), 'statusSet', current.statusSetId);
        const button = findButton(set, write.body.statusId);
        if (!button || button.hasRules || button.id === current.statusId) throw stale(STALE.moved);
        if (current.statusPressedAt > write.madeAt) throw stale(STALE.overtaken);
        const { statusId: fromStatusId, statusVersion } = current;
        return sendPress(workspace, write, { fromStatusId, statusVersion, overrules: true });
    }
}

export const statusKinds = {
    press: { overlay, rebase, send: sendPress },
    undo: { overlay },
};

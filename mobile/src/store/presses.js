import { create } from 'zustand';
import { statusApi } from '../api/status';
import { newId } from '../device/ids';

export const usePresses = create(() => ({
    /** A press that waits for its note, with the item as it was seen. It outlives a row that moves away meanwhile. */
    draft: null,
    /** My latest press, while it may be undone. */
    undoable: null,
    /** The keys of refused writes that were left for later. */
    putOff: [],
}));

export const isStatusWrite = (write) => write.kind === 'press' || write.kind === 'undo';

const copyOf = ({ id, label, color }) => ({ id, label, color });

/** Queues a press of `to` on an item that was seen at the button `from`, and offers to undo it. */
export async function queuePress({ outbox }, { type, item, from, to }, { note = '', attachments = [] } = {}) {
    const { id, title, statusId: fromStatusId, statusVersion, statusChangeId, statusAt } = item;
    const pressId = newId();
    const attachmentIds = attachments.map((attachment) => attachment.id);
    const write = {
        ...statusApi.press(type, id, { statusId: to.id, fromStatusId, statusVersion, pressId, note, attachmentIds }),
        needs: attachmentIds,
        follows: statusChangeId,
        title,
        entry: { id: pressId, seq: statusVersion + 1, from: copyOf(from), to: copyOf(to), note, attachments },
    };
    await outbox.add(write);
    usePresses.setState({ undoable: { ...write, statusAt } });
}

/** It follows its press through the queue, since that may have arrived even if no answer did. */
export function queueUndo({ outbox }, { type, id, title, statusAt, entry: { id: pressId, seq, from, to } }) {
    const undoId = newId();
    usePresses.setState({ undoable: null });
    return outbox.add({
        ...statusApi.undo(type, id, { pressId, undoId }),
        title,
        entry: { id: undoId, seq: seq + 1, from: to, to: from, note: '', attachments: [], statusAt },
    });
}

export const putOffRefusal = (key) => usePresses.setState(({ putOff }) => ({ putOff: [...putOff, key] }));

export const reviewRefusal = (key) =>
    usePresses.setState(({ putOff }) => ({ putOff: putOff.filter((each) => each !== key) }));

import { forbidden, invalid } from '../../platform/errors.js';
import { findOpenThread } from './threadRecord.js';

/** A message that the viewer may still act on. */
export async function findLiveMessage(tx, id) {
    const message = await tx.row('message', id);
    await findOpenThread(tx, message.threadId);
    if (message.deletedAt) throw invalid('id', 'This message was deleted');
    return message;
}

export function demandSender(tx, message, verb) {
    if (message.senderId !== tx.viewer.id) throw forbidden(`Only its sender may ${verb} a message`);
}

/** A thread's record shows its last message, its open notices and how many pins it has, so it may change too. */
export async function updateMessage(tx, message, values) {
    const updated = await tx.update('messages', 'message', message, values);
    const { lastSeq } = await findOpenThread(tx, message.threadId);
    if (message.seq === lastSeq || message.isAwaited || message.pinnedAt !== updated.pinnedAt) {
        tx.changed('thread', message.threadId, message.audience);
    }
    return { ...updated, audience: message.audience };
}

import { withConfirmation } from '@tcb/domain/chat';
import { membersOfAudience } from '../../platform/audiences.js';
import { invalid } from '../../platform/errors.js';
import { markSeen } from '../notifications/notify.js';
import { alert } from './alerts.js';
import { aboutMessage } from './messageRow.js';
import { demandSender, findLiveMessage, updateMessage } from './updating.js';

const columnsFor = (notice) => ({ notice, isAwaited: notice.waitingIds.length > 0 || null });

/** A notice waits on those who are in the thread when it is sent. */
export async function openNotice(tx, thread) {
    const members = await tx.rows('member', await membersOfAudience(tx.db, thread.audience));
    const waitingIds = members.filter(({ id, active }) => active && id !== tx.viewer.id).map(({ id }) => id);
    return columnsFor({ waitingIds, confirmations: [] });
}

async function findNotice(tx, id) {
    const message = await findLiveMessage(tx, id);
    if (!message.notice) throw invalid('id', 'This message asks for no confirmation');
    return message;
}

export async function confirmNotice(tx, { params }) {
    const message = await findNotice(tx, params.id);
    const notice = withConfirmation(message.notice, tx.viewer.id, tx.now);
    if (notice !== message.notice) await updateMessage(tx, message, columnsFor(notice));
    await markSeen(tx, tx.viewer.id, aboutMessage(message));
    return message.id;
}

export async function remindOfNotice(tx, { params }) {
    const message = await findNotice(tx, params.id);
    demandSender(tx, message, 'remind others of');
    await alert(tx, 'reminder', message, message.notice.waitingIds);
    return message.id;
}

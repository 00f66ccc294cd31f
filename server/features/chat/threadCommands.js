import { audiences } from '@tcb/domain/audiences';
import { canRemoveOthers, isAdHoc } from '@tcb/domain/chat';
import { forbidden, invalid } from '../../platform/errors.js';
import { demandStaff } from '../members/commands.js';
import { findOpenThread, findThread } from './threadRecord.js';
import { changeThreadMembers, insertThread, updateThread } from './threads.js';

const MOST_NAMES_IN_A_TITLE = 3;

async function openDirectThread(tx, id, others) {
    if (others.length !== 1) throw invalid('memberIds', 'Choose one other person');
    const memberIds = [tx.viewer.id, ...others].sort();
    const pair = memberIds.join(' ');
    const existing = await tx.db.selectFrom('threads').select('id').where('pair', '=', pair).executeTakeFirst();
    return existing ?? insertThread(tx, { id, type: 'direct', pair }, memberIds);
}

async function nameAfter(tx, memberIds) {
    const members = await tx.rows('member', memberIds.slice(0, MOST_NAMES_IN_A_TITLE));
    const names = members.map(({ displayName }) => [...displayName.split(' ')[0]].slice(0, 30).join(''));
    return names.join(', ') + (memberIds.length > names.length ? ` +${memberIds.length - names.length}` : '');
}

export async function createThread(tx, { body: { id, type, name, memberIds } }) {
    const others = memberIds.filter((memberId) => memberId !== tx.viewer.id);
    await demandStaff(tx, 'memberIds', others);
    if (type === 'direct') return (await openDirectThread(tx, id, others)).id;
    const everyone = [tx.viewer.id, ...others];
    await insertThread(tx, { id, type, name: name ?? (await nameAfter(tx, everyone)) }, everyone);
    return id;
}

export async function editThread(tx, { params, body: { addMemberIds: add, removeMemberIds: remove, ...fields } }) {
    await findOpenThread(tx, params.id);
    const thread = await tx.row('thread', params.id);
    if ((fields.name || add.length + remove.length > 0) && !isAdHoc(thread)) {
        throw forbidden('Only an ad hoc group chat has a name and members of its own');
    }
    if (remove.some((id) => id !== tx.viewer.id) && !canRemoveOthers(tx.viewer, thread)) {
        throw forbidden('Only whoever started this chat, or a manager, may remove others');
    }
    await demandStaff(tx, 'addMemberIds', add);
    await updateThread(tx, thread, fields);
    await changeThreadMembers(tx, thread, { add, remove });
    return thread.id;
}

export async function changeSettings(tx, { params, body }) {
    const { id: threadId } = await findThread(tx, params.id);
    if (Object.keys(body).length === 0) return threadId;
    await tx.db
        .updateTable('threadStates')
        .set(body)
        .where((eb) => eb.and({ threadId, memberId: tx.viewer.id }))
        .execute();
    tx.changed('thread', threadId, audiences.member(tx.viewer.id));
    return threadId;
}

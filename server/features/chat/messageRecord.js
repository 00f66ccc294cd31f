import { prepared } from '../../platform/database/prepared.js';
import { presentMessage } from './messageRow.js';

const selectMessages = prepared((db, p) =>
    db
        .selectFrom('messages')
        .innerJoin('threads', 'threads.id', 'messages.threadId')
        .innerJoin('members', 'members.id', 'messages.senderId')
        .selectAll('messages')
        .select(['threads.audience', 'threads.name as threadName', 'members.displayName as senderName'])
        .where('messages.id', 'in', p.ids),
);

export const messageType = {
    name: 'message',
    load: (db, ids) => selectMessages(db, { ids }),
    present: presentMessage,
    searchGroup: 'messages',
    searchText: (row) => row.text,
    describe: (row) => ({
        title: row.threadName ? `${row.senderName} in ${row.threadName}` : row.senderName,
        text: row.text || row.attachments?.map(({ name }) => name).join(', ') || row.meetingUrl || '',
        link: `/chat/${row.threadId}?seq=${row.seq}`,
    }),
};

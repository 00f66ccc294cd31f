import { presentMessage } from './messageRow.js';

export const messageType = {
    name: 'message',
    load: (db, ids) =>
        db
            .selectFrom('messages')
            .innerJoin('threads', 'threads.id', 'messages.threadId')
            .innerJoin('members', 'members.id', 'messages.senderId')
            .selectAll('messages')
            .select(['threads.audience', 'threads.name as threadName', 'members.displayName as senderName'])
            .where('messages.id', 'in', ids)
            .execute(),
    present: presentMessage,
    searchGroup: 'messages',
    searchText: (row) => row.text,
    describe: (row) => ({
        title: row.threadName ? `${row.senderName} in ${row.threadName}` : row.senderName,
        text: row.text || row.attachments?.map(({ name }) => name).join(', ') || row.meetingUrl || '',
        link: `/chat/${row.threadId}?seq=${row.seq}`,
    }),
};

export const presentMessage = (row) => ({
    id: row.id,
    threadId: row.threadId,
    seq: row.seq,
    senderId: row.senderId,
    text: row.text,
    sentAt: row.sentAt,
    version: row.version,
});

export const presentMessage = (row) => ({
    id: row.id,
    threadId: row.threadId,
    seq: row.seq,
    senderId: row.senderId,
    text: row.text,
    sentAt: row.sentAt,
    version: row.version,
    attachmentIds: row.attachments?.map(({ id }) => id) ?? [],
    // The rest is left out when it is not there, which keeps the usual message small on every socket.
    attachments: row.attachments?.length ? row.attachments : undefined,
    reactions: row.reactions?.length ? row.reactions : undefined,
    writtenAt: row.writtenAt ?? undefined,
    editedAt: row.editedAt ?? undefined,
    deletedAt: row.deletedAt ?? undefined,
    pinnedAt: row.pinnedAt ?? undefined,
    quote: row.quote ?? undefined,
    forwardedFromId: row.forwardedFromId ?? undefined,
    notice: row.notice ?? undefined,
    meetingUrl: row.meetingUrl ?? undefined,
    topicId: row.topicId ?? undefined,
});

export const asParent = ({ id, audience }) => ({ type: 'message', id, audience });

export const aboutMessage = ({ id }) => ({ type: 'message', id });

/** The notifications of one thread share a group, so that reading the thread clears them. */
export const alertGroupOf = (threadId) => `thread:${threadId}`;

function withMessage(thread, message, myId) {
    const isMine = message.senderId === myId;
    return {
        ...thread,
        lastSeq: message.seq,
        lastMessage: message,
        readSeq: isMine && thread.readSeq === message.seq - 1 ? message.seq : thread.readSeq,
        unreadCount: thread.unreadCount + message.seq - thread.lastSeq - (isMine ? 1 : 0),
    };
}

/**
 * A new message is pushed without its thread, so the device moves the thread on just as the server
 * did. This runs again when a thread arrives, because its answer may be older than the message.
 */
export function followMessages(threads, messages, myId) {
    const unseen = messages.filter(({ threadId, seq }) => seq > threads.get(threadId)?.record?.lastSeq);
    if (unseen.length === 0) return threads;

    const moved = new Map(threads);
    for (const message of unseen.sort((a, b) => a.seq - b.seq)) {
        const { record, at } = moved.get(message.threadId);
        moved.set(message.threadId, { record: withMessage(record, message, myId), at });
    }
    return moved;
}

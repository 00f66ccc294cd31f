export function withReadPosition(thread, seq) {
    const readSeq = Math.max(thread.readSeq, seq);
    return { ...thread, readSeq, unreadCount: Math.max(0, thread.lastSeq - readSeq) };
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
        const thread = { ...record, lastSeq: message.seq, lastMessage: message };
        moved.set(message.threadId, {
            record: withReadPosition(thread, message.senderId === myId ? message.seq : 0),
            at,
        });
    }
    return moved;
}

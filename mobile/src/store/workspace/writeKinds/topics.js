export const topicKinds = {
    comment: {
        overlay: (record, { body, patch, authorId, madeAt }) => ({
            ...body,
            ...patch,
            authorId,
            createdAt: new Date(madeAt).toISOString(),
        }),
    },
    receipts: {
        isBookkeeping: true,
        // A receipt keeps its first time, so a repeat is harmless and needs no key.
        send: (workspace, write) => workspace.send({ ...write, key: undefined }),
    },
};

export const taskKinds = {
    newTask: {
        overlay: (record, { body, patch, authorId, madeAt }) => ({
            ...body,
            ...patch,
            statusVersion: 1,
            statusAt: madeAt,
            sharedSpaceIds: body.spaceId ? [body.spaceId] : [],
            createdBy: authorId,
            createdAt: madeAt,
        }),
    },

    newReport: {
        overlay: (record, { body, patch, authorId, madeAt }) => ({
            ...body,
            ...patch,
            state: 'submitted',
            authorId,
            createdAt: madeAt,
        }),
    },
};

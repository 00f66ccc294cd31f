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

    taskEdit: {
        /**
         * After a 409 it goes again as a merge, which keeps both sides and tells whoever loses a field. It is never
         * rebased: the version that my earlier write produced may hold someone else's edit, which this has not seen.
         */
        async send(workspace, write) {
            const sendWith = (more) =>
                workspace.send({ ...write, body: { ...write.body, editedAt: write.madeAt, ...more } });
            try {
                return await sendWith({});
            } catch (error) {
                if (error.status === 409 && error.current) return sendWith({ merge: true });
                throw error;
            }
        },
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

export const editKinds = {
    edit: {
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
};

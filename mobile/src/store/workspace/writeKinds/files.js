import { keptFiles } from '../../../device/keptFiles';
import { useTransfers } from '../../files/transfers';
import { sendKeptUpload } from '../../files/uploads';

export const fileKinds = {
    upload: {
        overlay: (record, { file, authorId, madeAt }) => ({ ...file, ownerId: authorId, createdAt: madeAt }),
        send: sendKeptUpload,
        cleanUp({ id }) {
            useTransfers.getState()[id]?.cancel();
            // One that stays is swept at the next start.
            keptFiles.remove(id).catch(() => {});
        },
    },
    fileComment: {
        overlay: (record, { body, fileId, authorId, madeAt }) => ({ ...body, fileId, authorId, createdAt: madeAt }),
    },
};

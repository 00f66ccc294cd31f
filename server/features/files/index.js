import { approvalType } from './approvals.js';
import { commentType } from './comments.js';
import { folderType } from './folders.js';
import { libraryRoutes } from './libraryRoutes.js';
import { pipelineRoutes } from './pipelineRoutes.js';
import { receiptsType } from './receipts.js';
import { fileType } from './record.js';
import { eraseContainerFiles } from './removing.js';
import { requestType } from './requests.js';
import { reviewRoutes } from './reviewRoutes.js';
import { shareFile, unshareFile } from './sharing.js';
import { sweepFiles } from './sweeping.js';
import { versionType } from './versions.js';

export const files = {
    recordTypes: [
        { ...fileType, share: shareFile, unshare: unshareFile, containerDeleted: eraseContainerFiles },
        folderType,
        versionType,
        commentType,
        approvalType,
        requestType,
        receiptsType,
    ],
    jobs: [{ name: 'Erase expired files', everyMs: 10 * 60 * 1000, run: sweepFiles }],
    routes: [...pipelineRoutes, ...libraryRoutes, ...reviewRoutes],
};

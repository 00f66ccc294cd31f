import { isApprover, mayUseForms } from '@tcb/domain/forms';
import { pick } from '../../platform/database/rows.js';
import { retract } from '../notifications/notify.js';
import { countWaitingInSpaces, waitingSubmissionIds } from './listing.js';

const FIELDS = [
    'id',
    'templateId',
    'spaceId',
    'name',
    'category',
    'fields',
    'approverLevel',
    'submitterId',
    'values',
    'attachments',
    'status',
    'decidedBy',
    'decidedAt',
    'reason',
    'createdAt',
    'version',
];

function canView(viewer, row) {
    // Viewing as a guest must not show staff the answers that their own level hides.
    if (viewer.isPreview && !(viewer.previewLevel >= row.approverLevel)) return false;
    return row.submitterId === viewer.id ? mayUseForms(viewer) : isApprover(viewer, row);
}

const SUMMARIES = {
    submitted: (row) => `${row.submitterName} asks for approval`,
    approved: () => 'Approved',
    rejected: (row) => `Rejected: ${row.reason}`,
};

export const submissionType = {
    name: 'formSubmission',
    load: (db, ids) =>
        db
            .selectFrom('formSubmissions')
            .innerJoin('members', 'members.id', 'submitterId')
            .selectAll('formSubmissions')
            .select('displayName as submitterName')
            .where('formSubmissions.id', 'in', ids)
            .execute(),
    canView,
    present: (row) => pick(row, FIELDS),
    describe: (row) => ({
        title: row.name,
        text: SUMMARIES[row.status](row),
        link: `/submissions/${row.id}`,
        ...(row.spaceId && { spaceId: row.spaceId }),
    }),
    waitingIds: waitingSubmissionIds,
    countInSpaces: countWaitingInSpaces,
    async containerDeleted(tx, { id }) {
        const deleted = await tx.db.deleteFrom('formSubmissions').where('spaceId', '=', id).returning('id').execute();
        await retract(tx, { type: 'formSubmission', ids: deleted.map((row) => row.id) });
    },
};

import { can } from './access.js';
import { FILE_LIMITS, tooLargeMessage } from './files.js';

export const FIELD_TYPES = ['text', 'number', 'date', 'choice', 'multiChoice', 'file', 'signature'];

/** Offered in the builder. A category is plain text, so a team can add its own. */
export const FORM_CATEGORIES = [
    'Sales',
    'Resources',
    'Purchase requests',
    'Customer records',
    'Surveys',
    'Work logs',
    'Inquiries',
];

export const SUBMISSION_STATUSES = ['submitted', 'approved', 'rejected'];

export const FORM_LIMITS = { fields: 50, options: 100, signaturePoints: 5000 };

export const hasOptions = (type) => type === 'choice' || type === 'multiChoice';

/** Names the first of these files that is too large. An operator's higher limit does not apply to forms. */
export function oversizeMessage(files) {
    const large = files.find((file) => file.sizeBytes > FILE_LIMITS.usualBytes);
    return large && tooLargeMessage(large.name, FILE_LIMITS.usualBytes);
}

/** The level that it takes to see other people's submissions, and to approve or reject them. */
export const levelToApprove = (permissions, { approverLevel, spaceId }) =>
    Math.max(approverLevel, permissions.form.view, spaceId ? permissions.extranet.view : 0);

export const isApprover = (viewer, submission) =>
    !viewer.isGuest && viewer.level >= levelToApprove(viewer.permissions, submission);

export const mayUseForms = (viewer) => viewer.isGuest || can(viewer, 'view', 'form');

/** Nobody decides their own submission, unless there is nobody else to do it. */
export const mayDecide = (viewer, submission, hasOtherApprover) =>
    isApprover(viewer, submission) && (submission.submitterId !== viewer.id || !hasOtherApprover);

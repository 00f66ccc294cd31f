import {
    formDecisionSchema,
    formEditSchema,
    formFilterSchema,
    newFormSchema,
    newSubmissionSchema,
    submissionFilterSchema,
} from '@tcb/domain/schemas/forms';
import { listSubmissions } from './listing.js';
import { submissionType } from './submissionRecord.js';
import { decideSubmission, submitForm } from './submissions.js';
import { listTemplates, templateType } from './templateRecord.js';
import { createTemplate, deleteTemplate, editTemplate, publishTemplate, withdrawTemplate } from './templates.js';

export const forms = {
    recordTypes: [templateType, submissionType],
    routes: [
        {
            method: 'POST',
            path: '/forms',
            summary: 'Build a form',
            access: 'staff',
            body: newFormSchema,
            creates: 'formTemplate',
            write: createTemplate,
        },
        {
            method: 'GET',
            path: '/forms',
            summary: 'List the forms that I can fill in, by name',
            access: 'member',
            query: formFilterSchema,
            read: listTemplates,
        },
        {
            method: 'GET',
            path: '/forms/:id',
            summary: 'Read a form',
            access: 'member',
            read: (scope, { params }) => scope.record('formTemplate', params.id),
        },
        {
            method: 'PATCH',
            path: '/forms/:id',
            summary: 'Edit a form. Earlier submissions stay as they were.',
            access: 'staff',
            body: formEditSchema,
            answers: 'formTemplate',
            write: editTemplate,
        },
        {
            method: 'DELETE',
            path: '/forms/:id',
            summary: 'Delete a form and keep its submissions',
            access: 'staff',
            write: deleteTemplate,
        },
        {
            method: 'PUT',
            path: '/forms/:id/spaces/:spaceId',
            summary: 'Publish a form to an extranet space',
            access: 'staff',
            answers: 'formTemplate',
            write: publishTemplate,
        },
        {
            method: 'DELETE',
            path: '/forms/:id/spaces/:spaceId',
            summary: 'Withdraw a form from an extranet space',
            access: 'staff',
            answers: 'formTemplate',
            write: withdrawTemplate,
        },
        {
            method: 'POST',
            path: '/forms/:id/submissions',
            summary: 'Fill in a form',
            access: 'member',
            body: newSubmissionSchema,
            creates: 'formSubmission',
            write: submitForm,
        },
        {
            method: 'GET',
            path: '/form-submissions',
            summary: 'List my submissions and those that I may approve, newest first',
            access: 'member',
            query: submissionFilterSchema,
            read: listSubmissions,
        },
        {
            method: 'GET',
            path: '/form-submissions/:id',
            summary: 'Read a submission',
            access: 'member',
            read: (scope, { params }) => scope.record('formSubmission', params.id),
        },
        {
            method: 'POST',
            path: '/form-submissions/:id/decision',
            summary: 'Approve a submission, or reject it with a reason',
            access: 'staff',
            body: formDecisionSchema,
            answers: 'formSubmission',
            write: decideSubmission,
        },
    ],
};

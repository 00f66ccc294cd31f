import { listQuery, recordQuery } from './queries';

const at = (id, rest = '') => `/forms/${encodeURIComponent(id)}${rest}`;
const submissionAt = (id, rest = '') => `/form-submissions/${encodeURIComponent(id)}${rest}`;

export const formsApi = {
    list: (spaceId) => listQuery('formTemplate', '/forms', { spaceId }),
    one: (id) => recordQuery('formTemplate', id, at(id)),
    create: (body) => ({ method: 'POST', path: '/forms', body, type: 'formTemplate' }),
    edit: (id, body) => ({ method: 'PATCH', path: at(id), body, type: 'formTemplate' }),
    remove: (id) => ({ method: 'DELETE', path: at(id), type: 'formTemplate', id }),
    setPublished: (id, spaceId, isPublished) => ({
        method: isPublished ? 'PUT' : 'DELETE',
        path: at(id, `/spaces/${spaceId}`),
        type: 'formTemplate',
    }),

    submit: (id, body) => ({ method: 'POST', path: at(id, '/submissions'), body, type: 'formSubmission' }),
    submissions: (filter) => listQuery('formSubmission', '/form-submissions', filter),
    submission: (id) => recordQuery('formSubmission', id, submissionAt(id)),
    decide: (id, body) => ({ method: 'POST', path: submissionAt(id, '/decision'), body, type: 'formSubmission' }),
};

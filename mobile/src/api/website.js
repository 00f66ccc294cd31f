import { answerQuery, listQuery, recordQuery } from './queries';

const at = (id) => `/site-requests/${encodeURIComponent(id)}`;

export const websiteApi = {
    requests: (filter) => listQuery('siteRequest', '/site-requests', filter),
    summary: () => answerQuery('/site-requests/summary', undefined, ['siteRequest']),
    request: (id) => recordQuery('siteRequest', id, at(id)),
    edit: (id, body) => ({ method: 'PATCH', path: at(id), body, type: 'siteRequest' }),
    remove: (id) => ({ method: 'DELETE', path: at(id), type: 'siteRequest', id }),

    sites: () => listQuery('site', '/sites'),
    link: (body) => ({ method: 'POST', path: '/sites', body, type: 'site' }),
    unlink: (id) => ({ method: 'DELETE', path: `/sites/${id}`, type: 'site', id }),
    test: (id) => ({ method: 'POST', path: `/sites/${id}/test` }),
    /** A call and not a query, so that the secret never reaches the cache. */
    secret: (id) => ({ method: 'GET', path: `/sites/${id}/secret` }),
};

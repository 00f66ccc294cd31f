import { paging } from '@tcb/domain/schemas/fields';
import { newSiteSchema, requestEditSchema, requestFilterSchema } from '@tcb/domain/schemas/website';
import { receiveDelivery, sendTestRequest } from './receiving.js';
import { deleteRequest, editRequest, listRequests, requestType, summariseRequests } from './requests.js';
import { linkSite, listSites, readSecret, siteType, unlinkSite } from './sites.js';

export const website = {
    recordTypes: [siteType, requestType],
    routes: [
        {
            method: 'POST',
            path: '/sites',
            summary: 'Link a site',
            access: 'admin',
            body: newSiteSchema,
            creates: 'site',
            write: linkSite,
        },
        {
            method: 'GET',
            path: '/sites',
            summary: 'List the linked sites',
            access: 'admin',
            query: paging,
            read: listSites,
        },
        {
            method: 'GET',
            path: '/sites/:id/secret',
            summary: 'Read the secret that a site signs with',
            access: 'admin',
            read: readSecret,
        },
        {
            method: 'POST',
            path: '/sites/:id/test',
            summary: 'Put a test request on the desk',
            access: 'staff',
            handle: sendTestRequest,
        },
        {
            method: 'DELETE',
            path: '/sites/:id',
            summary: 'Unlink a site and keep its requests',
            access: 'admin',
            write: unlinkSite,
        },
        {
            method: 'POST',
            path: '/sites/:id/webhook',
            summary: 'Deliver a request, signed as Standard Webhooks or WooCommerce describes',
            access: 'public',
            rawBody: true,
            handle: receiveDelivery,
        },
        {
            method: 'GET',
            path: '/site-requests',
            summary: 'List orders, applications and inquiries, newest first',
            access: 'staff',
            query: requestFilterSchema,
            read: listRequests,
        },
        {
            method: 'GET',
            path: '/site-requests/summary',
            summary: 'Count the requests that are new',
            access: 'staff',
            read: summariseRequests,
        },
        {
            method: 'GET',
            path: '/site-requests/:id',
            summary: 'Read a request',
            access: 'staff',
            read: (scope, { params }) => scope.record('siteRequest', params.id),
        },
        {
            method: 'PATCH',
            path: '/site-requests/:id',
            summary: "Change a request's state or its internal note",
            access: 'staff',
            body: requestEditSchema,
            answers: 'siteRequest',
            write: editRequest,
        },
        {
            method: 'DELETE',
            path: '/site-requests/:id',
            summary: 'Delete a request',
            access: 'staff',
            write: deleteRequest,
        },
    ],
};

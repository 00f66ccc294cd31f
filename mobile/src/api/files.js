import { allQuery, answerQuery, listQuery, recordQuery } from './queries';

const pathOf = (id) => `/files/${encodeURIComponent(id)}`;

const write = (type, method, path, body, id) => ({ method, path, body, type, id });

// A `container` is `{ containerType, containerId }`.

export const filesApi = {
    one: (id) => recordQuery('file', id, pathOf(id)),
    /** `kind` is 'image' or 'document'. */
    inThread: (threadId, kind) => listQuery('file', '/files', { threadId, kind }),
    gathered: (kind, projectId) => listQuery('file', '/files', { kind, projectId }),
    inProject: (containerId) => listQuery('file', '/files', { containerType: 'project', containerId, limit: 200 }),
    inFolder: (container, folderId, sort) =>
        listQuery('file', '/files', { ...container, folderId: folderId ?? 'top', sort }),
    named: (container, folderId, name) =>
        listQuery('file', '/files', { ...container, folderId: folderId ?? 'top', name }),
    namedInProject: (containerId, name) => listQuery('file', '/files', { containerType: 'project', containerId, name }),
    bin: (container) => listQuery('file', '/files/bin', container),
    history: (id) => answerQuery(`${pathOf(id)}/history`, undefined, ['file', 'fileApproval', 'fileComment', 'space']),
    holders: (id) => answerQuery(`${pathOf(id)}/holders`, undefined, ['file', 'fileReceipts', 'space']),

    /** `file` is its summary, and `fields` say where it goes: nowhere yet, for an attachment. */
    upload: (file, fields) => ({
        ...write('file', 'POST', '/files', undefined, file.id),
        kind: 'upload',
        creates: true,
        file,
        fields,
    }),
    edit: (id, body) => write('file', 'PATCH', pathOf(id), body, id),
    /** `body` has a `projectId`, or a `versionOf` and a `note`. */
    copy: (id, body) => write('file', 'POST', `${pathOf(id)}/copies`, body),
    remove: (id) => write('file', 'DELETE', pathOf(id), undefined, id),
    restore: (id) => write('file', 'POST', `${pathOf(id)}/restore`, undefined, id),

    askApproval: (id, body) => write('file', 'POST', `${pathOf(id)}/approvals`, body, id),
    decide: (id, body) => write('fileApproval', 'POST', `/file-approvals/${id}/decision`, body, id),
    cancelApproval: (id) => write('fileApproval', 'DELETE', `/file-approvals/${id}`, undefined, id),
    remind: (id, memberIds) => write('file', 'POST', `${pathOf(id)}/reminders`, { memberIds }, id),

    // Downloads. `version` is a version's number; left out, it is the current one.
    content: (id, version) => ({ path: `${pathOf(id)}/content`, params: { version } }),
    thumbnail: (id, version) => ({ path: `${pathOf(id)}/thumbnail`, params: { version } }),
    archive: (container, folderId) => ({ path: '/files/archive', params: { ...container, folderId } }),
};

export const foldersApi = {
    all: (container) => ({ ...allQuery('folder', '/folders'), params: { ...container, limit: 200 }, where: container }),
    create: (body) => write('folder', 'POST', '/folders', body),
    edit: (id, body) => write('folder', 'PATCH', `/folders/${id}`, body, id),
    remove: (id) => write('folder', 'DELETE', `/folders/${id}`, undefined, id),
};

export const fileCommentsApi = {
    list: (fileId) => listQuery('fileComment', `${pathOf(fileId)}/comments`),
    create: (id, fileId, body) => ({
        ...write('fileComment', 'POST', `${pathOf(fileId)}/comments`, { id, body }, id),
        kind: 'fileComment',
        creates: true,
        fileId,
    }),
    edit: (id, body) => ({ ...write('fileComment', 'PATCH', `/file-comments/${id}`, { body }, id), patch: { body } }),
    remove: (id) => write('fileComment', 'DELETE', `/file-comments/${id}`, undefined, id),
};

export const fileRequestsApi = {
    open: (spaceId) => listQuery('fileRequest', `/spaces/${spaceId}/file-requests`),
    one: (id) => recordQuery('fileRequest', id, `/file-requests/${encodeURIComponent(id)}`),
    create: (spaceId, body) => write('fileRequest', 'POST', `/spaces/${spaceId}/file-requests`, body),
    remove: (id) => write('fileRequest', 'DELETE', `/file-requests/${id}`, undefined, id),
};

export const at = (path, params) => `${path}?${new URLSearchParams(params)}`;

export const namesOf = async (person, params, path = '/files') =>
    (await person.all(at(path, params))).map(({ name }) => name);

export const textOf = async (person, file, query = '') =>
    String((await person.request('GET', `/files/${file.id}/content${query}`)).bytes);

export const history = (person, file) => person.get(`/files/${file.id}/history`);

export const shareInto = (person, file, space) =>
    person.post(`/spaces/${space.id}/shares`, { itemType: 'file', itemId: file.id });

export const askToApprove = (asker, file, approver, versionNumber = 1) =>
    asker.post(`/files/${file.id}/approvals`, { versionNumber, approverIds: [approver.id] });

export const inbox = async (person) =>
    (await person.all('/notifications?unread=true')).map(({ kind, title }) => `${kind}: ${title}`);

export const waiting = async (person) => (await person.get('/waiting')).items.map(({ title }) => title);

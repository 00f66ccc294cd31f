import { teamWithSpace } from './spaces.js';
import { placeOf } from './topics.js';

/** `teamWithSpace`, with the fields that put a file `inProject` or `inSpace`. */
export async function teamWithLibraries(server) {
    const team = await teamWithSpace(server);
    return { ...team, inProject: placeOf(team.project), inSpace: placeOf(team.space) };
}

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

/** The verbs of a space's activity log, newest first. */
export const verbsIn = async (person, space) =>
    (await person.all(`/spaces/${space.id}/activity`)).map(({ verb }) => verb);

export const inbox = async (person) =>
    (await person.all('/notifications?unread=true')).map(({ kind, title }) => `${kind}: ${title}`);

export const waiting = async (person) => (await person.get('/waiting')).items.map(({ title }) => title);

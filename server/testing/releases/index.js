import { createHash } from 'node:crypto';
import { Client, PASSWORD } from '../client.js';

const LISTS = [
    '/members',
    '/groups',
    '/projects',
    '/threads',
    '/spaces',
    '/status-sets',
    '/topics',
    '/tasks',
    '/files',
    '/forms',
    '/site-requests',
    '/attendance/places',
];

export const signInToDemo = async ({ url }, email = 'mina@example.com') =>
    new Client(url, await new Client(url).post('/auth/login', { email, password: PASSWORD }));

/** What someone can read of a workspace, by address. Files are given by their digests. */
export async function readWorkspace(person) {
    const seen = {};
    const keep = async (path) => (seen[path] = await person.all(path));
    for (const path of LISTS) await keep(path);
    for (const { id } of seen['/threads']) await keep(`/threads/${id}/messages`);
    for (const { id } of seen['/topics'])
        await Promise.all([keep(`/topics/${id}/comments`), keep(`/topics/${id}/status/history`)]);
    for (const { id, hasThumbnail } of seen['/files']) {
        for (const part of hasThumbnail ? ['content', 'thumbnail'] : ['content']) {
            const { bytes } = await person.request('GET', `/files/${id}/${part}`);
            seen[`/files/${id}/${part}`] = createHash('sha256').update(bytes).digest('hex');
        }
    }
    seen['/search'] = await person.get('/search?q=wall');
    return seen;
}

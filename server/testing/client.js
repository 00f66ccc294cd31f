import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import WebSocket from 'ws';

export const PASSWORD = 'correct horse battery';

/** Polls until `check` returns something truthy, and returns that. */
export async function eventually(check, timeoutMs = 30_000) {
    const deadline = Date.now() + timeoutMs;
    for (;;) {
        const result = await check();
        if (result) return result;
        if (Date.now() > deadline) throw new Error(`Still not true: ${check}`);
        await sleep(10);
    }
}

async function exchange(url, options, payload) {
    const request = http.request(url, options);
    // The server may refuse a large body and hang up before all of it is written.
    request.on('error', () => {});
    request.end(payload);
    const [response] = await once(request, 'response');
    const bytes = await buffer(response);
    const isJson = bytes.length > 0 && /json/.test(response.headers['content-type']);
    return {
        status: response.statusCode,
        headers: response.headers,
        bytes,
        body: isJson ? JSON.parse(bytes) : undefined,
    };
}

/** One person at the API. `request` returns any answer; the verbs return the body and throw on a refusal. */
export class Client {
    constructor(url, fields) {
        Object.assign(this, { url }, fields);
    }

    request(method, path, body, headers) {
        const isRaw = body === undefined || Buffer.isBuffer(body);
        const payload = isRaw ? body : JSON.stringify(body);
        const usual = {
            ...(this.accessToken && { authorization: `Bearer ${this.accessToken}` }),
            ...(this.workspaceId && { 'x-workspace-id': this.workspaceId }),
            ...(!isRaw && { 'content-type': 'application/json' }),
            ...(payload && { 'content-length': Buffer.byteLength(payload) }),
        };
        return exchange(`${this.url}/api${path}`, { method, headers: { ...usual, ...headers } }, payload);
    }

    async call(method, path, body, headers) {
        const answer = await this.request(method, path, body, headers);
        if (answer.status >= 300) throw new Error(`${method} ${path}: ${answer.status} ${answer.bytes}`);
        return answer.body;
    }

    get = (path) => this.call('GET', path);
    post = (path, body = {}) => this.call('POST', path, body);
    put = (path, body = {}) => this.call('PUT', path, body);
    patch = (path, body) => this.call('PATCH', path, body);
    delete = (path, body) => this.call('DELETE', path, body);

    status = async (method, path, body) => (await this.request(method, path, body)).status;

    /** Every page of a list. */
    async all(path) {
        const items = [];
        let page = { next: '' };
        do {
            page = await this.get(page.next ? `${path}${path.includes('?') ? '&' : '?'}cursor=${page.next}` : path);
            items.push(...page.items);
        } while (page.next);
        return items;
    }

    async connect(options) {
        const webSocket = new WebSocket(`${this.url.replace('http', 'ws')}/api/ws`, options);
        const frames = [];
        const answers = new EventEmitter().setMaxListeners(0);
        const socket = {
            webSocket,
            frames,
            send: (frame) => webSocket.send(JSON.stringify(frame)),
            next: (matches) => eventually(() => frames.find(matches)),
            closed: new Promise((resolve) => webSocket.on('close', resolve)),
            close: () => webSocket.terminate(),
            sendMessage(threadId, text, id = randomUUID()) {
                socket.send({ type: 'message.send', id, threadId, text });
                return once(answers, id, { signal: AbortSignal.timeout(60_000) }).then(([frame]) => frame);
            },
        };
        webSocket
            .on('error', () => {})
            .on('message', (data) => {
                const frame = JSON.parse(data);
                frames.push(frame);
                if (frame.id) answers.emit(frame.id, frame);
            });
        await once(webSocket, 'open');
        socket.send({ type: 'auth', token: this.accessToken, workspaceId: this.workspaceId });
        await Promise.race([once(webSocket, 'message'), socket.closed]);
        return socket;
    }
}

export async function signUp({ url }, displayName = 'Mina Park', email = `${randomUUID()}@example.com`) {
    const credentials = { email, password: PASSWORD };
    const tokens = await new Client(url).post('/auth/signup', { ...credentials, displayName });
    return new Client(url, { ...tokens, ...credentials, displayName });
}

/** A new account with a workspace of its own. `id` is its member's. */
export async function signUpAdmin(server, displayName, { name = 'Acme', email, timeZone } = {}) {
    const admin = await signUp(server, displayName, email);
    const workspace = await admin.post('/workspaces', { name, timeZone });
    return Object.assign(admin, { workspaceId: workspace.id, id: workspace.ownerId });
}

export async function addColleague(admin, displayName = 'Sam Lee', { level, email } = {}) {
    const { code } = await admin.post('/invites', { level, maxUses: 1 });
    const colleague = await signUp(admin, displayName, email);
    const { id, workspaceId } = await colleague.post('/workspaces/join', { code });
    return Object.assign(colleague, { id, workspaceId });
}

/** An admin, two level-3 colleagues, and a project that holds the admin and Sam but not Jo. */
export async function smallTeam(server) {
    const admin = await signUpAdmin(server, 'Mina Park');
    const sam = await addColleague(admin, 'Sam Lee');
    const jo = await addColleague(admin, 'Jo Okafor');
    const project = await admin.post('/projects', { name: 'Riverside fit-out', memberIds: [sam.id] });
    return { admin, sam, jo, project, threadId: project.threadId };
}

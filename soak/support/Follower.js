import { eventually } from '../../server/testing/client.js';

/** A client that stays in step as docs/api.md describes, across any number of lost connections. */
export class Follower {
    messages = new Map();
    topics = new Map();
    #isStopped = false;

    /** `person()` gives the client to use for the next connection. */
    constructor(person, threadId) {
        this.done = this.#run(person, threadId);
    }

    async #run(person, threadId) {
        let { cursor } = await person().get('/changes');
        for (const topic of await person().all('/topics')) this.#keep({ type: 'topic', record: topic });
        while (!this.#isStopped) {
            const client = person();
            try {
                const since = this.#sentAtBeforeGap();
                this.socket = await client.connect();
                this.socket.webSocket.on('message', (data) => this.#apply(JSON.parse(data)));
                for (const frame of this.socket.frames) this.#apply(frame);
                for (let page = { more: true }; page.more; cursor = page.cursor) {
                    page = await client.get(`/changes?cursor=${cursor}`);
                    page.items.forEach((item) => this.#keep(item));
                }
                for (const message of await client.all(`/threads/${threadId}/messages?limit=200&since=${since}`))
                    this.#apply({ message });
                if (!this.#isStopped) await this.socket.closed;
            } catch {
                await eventually(
                    () =>
                        this.#isStopped ||
                        person()
                            .get('/health')
                            .catch(() => null),
                    120_000,
                );
            }
            this.socket?.close();
        }
    }

    #sentAtBeforeGap() {
        let seq = 0;
        while (this.messages.has(seq + 1)) seq++;
        return this.messages.get(seq)?.sentAt ?? new Date(0).toISOString();
    }

    #apply({ message, items = [] }) {
        if (message) this.messages.set(message.seq, message);
        items.forEach((item) => this.#keep(item));
    }

    #keep({ type, record }) {
        if (type === 'topic' && !(this.topics.get(record.id)?.version > record.version))
            this.topics.set(record.id, record);
    }

    stop() {
        this.#isStopped = true;
        this.socket?.close();
        return this.done;
    }
}

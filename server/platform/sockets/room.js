import { audiences } from '@tcb/domain/audiences';
import { loadChanged } from '../feed.js';
import { CLOSE, encodeFrame } from './connection.js';

/** The open sockets of one workspace, by audience. */
export class Room {
    #services;
    #byAudience = new Map();

    connections = new Set();
    /** Every commit up to here has been handed to the sockets. */
    position = 0;

    constructor(services) {
        this.#services = services;
    }

    add(connection, viewer) {
        connection.viewer = viewer;
        this.connections.add(connection);
        for (const audience of viewer.audiences) {
            if (!this.#byAudience.has(audience)) this.#byAudience.set(audience, new Set());
            this.#byAudience.get(audience).add(connection);
        }
    }

    remove(connection) {
        if (!this.connections.delete(connection)) return;
        for (const audience of connection.viewer.audiences) {
            const listeners = this.#byAudience.get(audience);
            listeners.delete(connection);
            if (listeners.size === 0) this.#byAudience.delete(audience);
        }
    }

    broadcast(audience, frame) {
        const listeners = this.#byAudience.get(audience);
        if (!listeners) return;
        const bytes = encodeFrame(frame);
        for (const connection of listeners) connection.sendEncoded(bytes);
    }

    /** Access comes first, so that nothing in this commit reaches someone whom it removed. */
    async deliver({ feed, accessChangedIds, rulesChanged, frames, changes }) {
        const renewedIds = rulesChanged
            ? new Set([...this.connections].map(({ viewer }) => viewer.id))
            : accessChangedIds;
        for (const memberId of renewedIds) await this.#renewAccess(feed, memberId);
        for (const { audience, frame } of frames) this.broadcast(audience, { ...frame, at: feed.position });
        await this.#pushChanges(
            feed,
            changes.filter((change) => this.#byAudience.has(change.audience)),
        );
        this.position = feed.position;
    }

    #listeners(audience) {
        return [...(this.#byAudience.get(audience) ?? [])];
    }

    async #renewAccess(feed, memberId) {
        const own = audiences.member(memberId);
        if (!this.#byAudience.has(own)) return;
        const viewer = await this.#services.viewers.get(this.#services.db, feed, memberId);
        for (const connection of this.#listeners(own)) {
            this.remove(connection);
            if (viewer) {
                this.add(connection, viewer);
                connection.send({ type: 'access' });
            } else {
                connection.close(CLOSE.notAMember);
            }
        }
    }

    async #pushChanges(feed, changes) {
        if (changes.length === 0) return;
        const { db, records } = this.#services;
        const readers = changes.flatMap(({ audience }) => this.#listeners(audience).map(({ viewer }) => viewer.id));
        const rowOf = await loadChanged(db, records, changes, [...new Set(readers)]);
        const itemsFor = new Map();
        for (const change of changes) {
            for (const connection of this.#listeners(change.audience)) {
                const item = records.presentChange(connection.viewer, change, rowOf(change));
                if (!item) continue;
                if (!itemsFor.has(connection)) itemsFor.set(connection, []);
                itemsFor.get(connection).push(item);
            }
        }
        for (const [connection, items] of itemsFor) connection.send({ type: 'changes', items, at: feed.position });
    }
}

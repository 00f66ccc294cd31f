import { notAMember } from '../errors.js';
import { Scope } from '../scope.js';
import { loadViewer } from '../viewers.js';

/**
 * What a command works with. It writes rows through `db` and declares what follows from them.
 * Those effects reach the feed, the search index and the sockets only if the command commits.
 */
export class Transaction extends Scope {
    #batch;

    now = new Date().toISOString();
    effects = { changes: [], searchEntries: [], frames: [], gained: [], lost: [], endedDeviceIds: [], callbacks: [] };

    constructor(services, db, batch) {
        super(services, db, null);
        this.#batch = batch;
        this.workspaceId = batch.feed.workspaceId;
    }

    /** A member's access as it stands at this point of the batch, or null if they have none. */
    viewerOf(memberId) {
        return this.#batch.accessTouched
            ? loadViewer(this.db, this.workspaceId, memberId)
            : this.services.viewers.get(this.db, this.#batch.feed, memberId);
    }

    async actAs(memberId) {
        this.viewer = await this.viewerOf(memberId);
        if (!this.viewer) throw notAMember();
    }

    /** Says that a record was made, edited or removed. `quiet` is for one that `announce` already covers live. */
    changed(type, id, audience, { quiet = false } = {}) {
        this.effects.changes.push({ type, id, audience, quiet });
    }

    /** Updates a versioned row, tells its audience, and returns the new row. */
    async update(table, type, { id, audience }, values) {
        this.changed(type, id, audience);
        return this.db
            .updateTable(table)
            .set((eb) => ({ ...values, version: eb('version', '+', 1) }))
            .where('id', '=', id)
            .returningAll()
            .executeTakeFirstOrThrow();
    }

    /** Makes a row findable by its current text. */
    index(type, row) {
        const text = this.services.records.searchText(type, row);
        this.effects.searchEntries.push({ type, id: row.id, audience: row.audience, text });
    }

    unindex(type, id) {
        this.effects.searchEntries.push({ type, id, text: '' });
    }

    /** Sends the same frame to every socket of an audience. */
    announce(audience, frame) {
        this.effects.frames.push({ audience, frame });
    }

    /** These members may now see more, so their devices refetch their lists. */
    accessGained(memberIds) {
        this.#batch.accessTouched ||= memberIds.length > 0;
        this.effects.gained.push(...memberIds);
    }

    /** These members may now see less, so their devices drop their caches. */
    accessLost(memberIds) {
        this.#batch.accessTouched ||= memberIds.length > 0;
        this.effects.lost.push(...memberIds);
    }

    /** For what every viewer carries, such as the permission matrix. All devices refetch their lists. */
    rulesChanged() {
        this.#batch.accessTouched = true;
        this.effects.rulesChanged = true;
    }

    devicesEnded(deviceIds) {
        this.effects.endedDeviceIds.push(...deviceIds);
    }

    /** For work outside the database, such as mail. */
    afterCommit(callback) {
        this.effects.callbacks.push(callback);
    }
}

import { can } from '@tcb/domain/access';
import { pageOfIds } from './database/paging.js';
import { forbidden, notFound } from './errors.js';

/** The database as one member may see it. Queries get a scope, and a transaction is one too. */
export class Scope {
    constructor(services, db, viewer) {
        this.services = services;
        this.db = db;
        this.viewer = viewer;
    }

    /** For `where('audience', 'in', scope.audiences)`. */
    get audiences() {
        return [...this.viewer.audiences];
    }

    demand(right, resource) {
        if (!can(this.viewer, right, resource)) throw forbidden(`Your level may not ${right} this`);
    }

    rows(type, ids) {
        return this.services.records.visibleRows(this.db, this.viewer, type, ids);
    }

    /** The stored row. One that is missing and one that is hidden get the same 404. */
    async row(type, id) {
        const [row] = await this.rows(type, [id]);
        if (!row) throw notFound();
        return row;
    }

    present(type, row) {
        return this.services.records.present(this.viewer, type, row);
    }

    async record(type, id) {
        return this.present(type, await this.row(type, id));
    }

    async records(type, ids) {
        return (await this.rows(type, ids)).map((row) => this.present(type, row));
    }

    /** A list answer. `query` must already leave out what the viewer may not see, so that pages come full. */
    async page(type, query, paging, order) {
        const { ids, next } = await pageOfIds(query, paging, order);
        return { items: await this.records(type, ids), next };
    }
}

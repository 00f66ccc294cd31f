import { fieldErrors } from '@tcb/domain/schemas/fields';

/** An answer that the caller can act on, as opposed to a fault of ours. */
export class Refusal extends Error {
    constructor(status, code, message, { fields, current, retryAfter } = {}) {
        super(message);
        Object.assign(this, { status, code, fields, current, retryAfter });
    }

    get body() {
        return { error: { code: this.code, message: this.message, fields: this.fields }, current: this.current };
    }
}

export const invalid = (field, message) => new Refusal(400, 'invalid', message, { fields: { [field]: message } });

export const notSignedIn = (message = 'Sign in to continue') => new Refusal(401, 'not_signed_in', message);

export const forbidden = (message = 'You do not have the right to do this') => new Refusal(403, 'forbidden', message);

export const notFound = (message = 'This does not exist, or you no longer have access to it') =>
    new Refusal(404, 'not_found', message);

export const notAMember = () => new Refusal(404, 'not_a_member', 'You are not a member of this workspace');

export const conflict = (message, current) => new Refusal(409, 'conflict', message, { current });

export const keyTaken = () => conflict('This id is already in use');

export const tooLarge = (message) => new Refusal(413, 'too_large', message);

export const unavailable = () =>
    new Refusal(503, 'unavailable', 'The server cannot reach its storage. Try again in a moment.');

export function schemaRefusal(zodError) {
    const fields = fieldErrors(zodError);
    return new Refusal(400, 'invalid', Object.values(fields)[0], { fields });
}

const DUPLICATE_KEY = new Set(['SQLITE_CONSTRAINT_PRIMARYKEY', 'SQLITE_CONSTRAINT_UNIQUE', '23505']);

// Node's, SQLite's and PostgreSQL's codes for each.
const OUT_OF_SPACE = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|SQLITE_IOERR_WRITE|53100)$/;
const UNREACHABLE = /^(ECONNREFUSED|ECONNRESET|ETIMEDOUT|57P0\d|25P03|08\w{3})$/;
const CONNECTION_LOST =
    /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** What the caller is told. Faults are logged and their details stay on the server. */
export function asRefusal(error, log) {
    if (error instanceof Refusal) return error;
    if (DUPLICATE_KEY.has(error.code)) return keyTaken();
    log.error(error);
    if (OUT_OF_SPACE.test(error.code))
        return new Refusal(507, 'disk_full', "The server's disk is full, so this was not saved. Tell whoever runs it.");
    if (UNREACHABLE.test(error.code) || CONNECTION_LOST.test(error.message)) return unavailable();
    return new Refusal(500, 'server_error', 'The server could not finish this. Try again in a moment.');
}

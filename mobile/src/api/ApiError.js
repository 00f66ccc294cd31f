const WORTH_REPEATING = new Set([401, 408, 429]);

/** Built from the server's `error`, or from nothing when no answer of our server came. */
export class ApiError extends Error {
    constructor({ status = 0, code = 'unreachable', message = code, fields, current, retryAfter, at } = {}) {
        super(message);
        Object.assign(this, { status, code, fields, current, retryAfter, at });
    }

    /** The server understood and said no, so repeating the call cannot help. */
    get isRefusal() {
        return this.status >= 400 && this.status < 500 && !WORTH_REPEATING.has(this.status);
    }
}

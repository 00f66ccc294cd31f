import { sql } from 'kysely';
import pg from 'pg';

const CHANNEL = 'tcb_events';
// A notification holds under 8,000 bytes, so a longer event goes in parts.
const PART_LENGTH = 7800;
const CHECK_EVERY_MS = 3000;
const RETRY_MS = 500;

/** The parts of one transaction arrive together and in order. Each is numbered, since equal ones would be merged. */
function notify(db, event) {
    const parts = Buffer.from(JSON.stringify(event))
        .toString('base64')
        .match(new RegExp(`.{1,${PART_LENGTH}}`, 'g'));
    const numbered = parts.map((part, index) => `${parts.length - index - 1}:${part}`).join(' ');
    return sql`select pg_notify(${CHANNEL}, part) from string_to_table(${numbered}, ' ') as part`.execute(db);
}

function reassembling(onEvent) {
    let parts = [];
    return ({ payload }) => {
        const [partsLeft, part] = payload.split(':');
        parts.push(part);
        if (partsLeft !== '0') return;
        const json = Buffer.from(parts.join(''), 'base64').toString();
        parts = [];
        onEvent(JSON.parse(json));
    };
}

/**
 * Any number of servers on one PostgreSQL. Each hears every commit through the database, its own
 * included, because only that order is the order of the commits.
 */
export async function joinCluster({ config, log, db }, hub) {
    let listener = null;
    let lastAnswer = Promise.resolve();
    let timer;
    let isClosed = false;

    function lose(client, error) {
        client.end().catch(() => {});
        if (client !== listener || isClosed) return;
        log.warn(error, 'Lost the connection that carries live events');
        listener = null;
        hub.closeAll();
        later(reconnect, RETRY_MS);
    }

    function later(step, delayMs) {
        clearTimeout(timer);
        if (!isClosed) timer = setTimeout(step, delayMs);
    }

    /** One connection takes one query at a time. */
    function ask(client, statement, values) {
        const answer = lastAnswer.then(() => client.query(statement, values));
        lastAnswer = answer.catch(() => {});
        return answer;
    }

    function check(client) {
        ask(client, 'select 1').then(
            () => client === listener && later(() => check(client), CHECK_EVERY_MS),
            (error) => lose(client, error),
        );
    }

    async function connect() {
        const timeouts = { connectionTimeoutMillis: 10_000, query_timeout: 10_000 };
        const client = new pg.Client({ connectionString: config.databaseUrl, ...timeouts });
        client.on('error', (error) => lose(client, error)).on('notification', reassembling(hub.receive));
        try {
            await client.connect();
            await client.query(`listen ${CHANNEL}`);
        } catch (error) {
            lose(client, error);
            throw error;
        }
        if (isClosed) return client.end();
        listener = client;
        check(client);
    }

    const reconnect = () => connect().catch(() => later(reconnect, RETRY_MS));

    await connect();
    return {
        isListening: () => listener !== null,
        beforeCommit: notify,
        afterCommit() {},
        announce: (event) => notify(db, event),

        /** Runs `work` unless another server is running it. */
        async alone(name, work) {
            const client = listener;
            const lock = client && (await ask(client, 'select pg_try_advisory_lock(hashtext($1)) as "isOurs"', [name]));
            if (!lock?.rows[0].isOurs) return;
            try {
                await work();
            } finally {
                // A lost connection has released it already.
                await ask(client, 'select pg_advisory_unlock(hashtext($1))', [name]).catch(() => {});
            }
        },

        async close() {
            isClosed = true;
            clearTimeout(timer);
            await listener?.end();
        },
    };
}

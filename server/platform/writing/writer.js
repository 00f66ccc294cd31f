import { setImmediate as nextTurn } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import { groupRows } from '../database/rows.js';
import { appendToFeed, lockFeed } from '../feed.js';
import { Transaction } from './transaction.js';

/** The queue for writes that belong to no workspace: accounts, devices and codes. */
export const ACCOUNTS = 'accounts';

// Large enough to share the cost of a commit, small enough that answers leave while the rest of a burst is stored.
const LARGEST_BATCH = 32;

const SAVEPOINT = CompiledQuery.raw('savepoint command');
const ROLL_BACK = CompiledQuery.raw('rollback to savepoint command');

function mergeEffects(transactions) {
    const all = (kind) => transactions.flatMap((tx) => tx.effects[kind]);
    const changes = new Map();
    for (const change of all('changes')) {
        const key = `${change.type} ${change.id} ${change.audience}`;
        if (!changes.has(key) || !change.quiet) changes.set(key, change);
    }
    return {
        changes: [...changes.values()],
        searchEntries: all('searchEntries'),
        frames: all('frames'),
        accessChangedIds: [...new Set([...all('gained'), ...all('lost')])],
        accessLostIds: all('lost'),
        rulesChanged: all('rulesChanged').includes(true),
        endedDeviceIds: all('endedDeviceIds'),
        callbacks: all('callbacks'),
    };
}

/**
 * The only way to write. Commands that wait for the same workspace share one commit, and each runs
 * in a savepoint, so that one which fails spares its neighbours. A command must await nothing but
 * its own transaction: hashing, files and mail belong before or after it.
 */
export function createWriter(writerDb, services) {
    const queues = new Map();

    /** Runs one command for some jobs, and returns the transactions whose work stands. */
    async function attempt(db, batch, command, jobs) {
        const tx = new Transaction(services, db, batch);
        // The commit releases every savepoint.
        await db.getExecutor().executeQuery(SAVEPOINT);
        try {
            const results = await command(
                tx,
                jobs.map((job) => job.input),
            );
            jobs.forEach((job, index) => (job.result = results[index]));
            return [tx];
        } catch (error) {
            // A full disk or a lost connection has ended the whole transaction, and that is the cause to report.
            await db
                .getExecutor()
                .executeQuery(ROLL_BACK)
                .catch(() => Promise.reject(error));
            if (jobs.length === 1) {
                jobs[0].error = error;
                return [];
            }
        }
        const succeeded = [];
        for (const job of jobs) succeeded.push(...(await attempt(db, batch, command, [job])));
        return succeeded;
    }

    async function runCommands(db, workspaceId, jobs) {
        const batch = { feed: await lockFeed(db, workspaceId), accessTouched: false };
        const jobsOf = groupRows(jobs, 'command');
        const succeeded = [];
        for (const command of new Set(jobs.map((job) => job.command))) {
            succeeded.push(...(await attempt(db, batch, command, jobsOf(command))));
        }
        const effects = mergeEffects(succeeded);
        await services.searchIndex.store(db, effects.searchEntries);
        const feed = await appendToFeed(db, batch.feed, effects);
        const { changes, frames, accessChangedIds, rulesChanged, endedDeviceIds, callbacks } = effects;
        const event = {
            feed,
            changes: changes.filter(({ quiet }) => !quiet),
            frames,
            accessChangedIds,
            rulesChanged,
            endedDeviceIds,
        };
        const isNews = feed !== batch.feed || frames.length > 0 || endedDeviceIds.length > 0;
        if (isNews) await services.cluster.beforeCommit(db, event);
        return { feed, callbacks, event: isNews && event };
    }

    async function commitBatch(workspaceId, jobs) {
        let commit;
        try {
            commit = await writerDb.transaction().execute((db) => runCommands(db, workspaceId, jobs));
        } catch (error) {
            for (const job of jobs) job.reject(error);
            return;
        }
        for (const { error, result, resolve, reject } of jobs) {
            if (error) reject(error);
            else resolve({ result, feed: commit.feed });
        }
        if (commit.event) services.cluster.afterCommit(commit.event);
        for (const callback of commit.callbacks) {
            Promise.resolve()
                .then(callback)
                .catch((error) => services.log.error(error));
        }
    }

    async function work(workspaceId, jobs) {
        do {
            // Let the requests that have already arrived join this batch.
            await nextTurn();
            await commitBatch(workspaceId, jobs.splice(0, LARGEST_BATCH));
        } while (jobs.length > 0);
        queues.delete(workspaceId);
    }

    const writeWithOthers = (workspaceId, command, input) =>
        new Promise((resolve, reject) => {
            if (!queues.has(workspaceId)) {
                const jobs = [];
                queues.set(workspaceId, { jobs, done: work(workspaceId, jobs) });
            }
            queues.get(workspaceId).jobs.push({ command, input, resolve, reject });
        });

    return {
        /** Resolves with the `result` of `command(tx)` and the `feed` row once both are on disk. */
        write: (workspaceId, command) => writeWithOthers(workspaceId, async (tx) => [await command(tx)]),

        /**
         * The same for `command(tx, inputs)`, which runs once for all of a batch's inputs and returns a result
         * for each. If it throws, it is undone and run again for one input at a time.
         */
        writeWithOthers,

        async drain() {
            while (queues.size > 0) await Promise.all([...queues.values()].map((queue) => queue.done));
        },
    };
}

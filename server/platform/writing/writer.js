import { setImmediate as nextTurn } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import { appendToFeed, lockFeed } from '../feed.js';
import { Transaction } from './transaction.js';

/** The queue for writes that belong to no workspace: accounts, devices and codes. */
export const ACCOUNTS = 'accounts';

// Large enough to share the cost of a commit, small enough that answers leave while the rest of a burst is stored.
const LARGEST_BATCH = 32;

const SAVEPOINT = CompiledQuery.raw('savepoint command');
const ROLL_BACK = CompiledQuery.raw('rollback to savepoint command');
const RELEASE = CompiledQuery.raw('release savepoint command');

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

    async function runCommands(db, workspaceId, jobs) {
        const batch = { feed: await lockFeed(db, workspaceId), accessTouched: false };
        const executor = db.getExecutor();
        const succeeded = [];
        for (const job of jobs) {
            const tx = new Transaction(services, db, batch);
            await executor.executeQuery(SAVEPOINT);
            try {
                job.result = await job.command(tx);
                succeeded.push(tx);
            } catch (error) {
                job.error = error;
                // A full disk or a lost connection has ended the whole transaction, and that is the cause to report.
                await executor.executeQuery(ROLL_BACK).catch(() => Promise.reject(error));
            }
            await executor.executeQuery(RELEASE);
        }
        const effects = mergeEffects(succeeded);
        await services.searchIndex.store(db, effects.searchEntries);
        const feed = await appendToFeed(db, batch.feed, effects);
        const { changes, frames, accessChangedIds, endedDeviceIds, callbacks } = effects;
        const event = {
            feed,
            changes: changes.filter(({ quiet }) => !quiet),
            frames,
            accessChangedIds,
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

    return {
        /** Resolves with the command's `result` and the `feed` row once both are on disk. */
        write: (workspaceId, command) =>
            new Promise((resolve, reject) => {
                if (!queues.has(workspaceId)) {
                    const jobs = [];
                    queues.set(workspaceId, { jobs, done: work(workspaceId, jobs) });
                }
                queues.get(workspaceId).jobs.push({ command, resolve, reject });
            }),

        async drain() {
            while (queues.size > 0) await Promise.all([...queues.values()].map((queue) => queue.done));
        },
    };
}

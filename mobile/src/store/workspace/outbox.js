import { newId } from '../../device/ids';
import { storage } from '../../device/storage';
import { prefixOf } from '../storageKeys';
import { createLane } from './lane';
import { dependsOn, isUpload, nextInLane } from './sendingOrder';
import { kindOf } from './writeKinds';

/** For this long a remark waits behind one with files in the same conversation, so a quick photo keeps its place. */
const PATIENCE_MS = 2000;

/**
 * Writes that wait for the server, stored one to a key and sent in `sendingOrder`. A write is a call from `api/`
 * with the `type` and `id` of its record, and optionally `creates`, `patch`, `kind` (see writeKinds/)
 * and `needs`, the ids of queued records that it refers to.
 */
export function createOutbox(workspace) {
    const { store, signal } = workspace;
    const prefix = prefixOf('outbox', workspace);
    const beingStored = new Set();
    let lastOrder = 0;
    let patience = null;
    let areUploadsSlow = false;
    workspace.onClose(() => clearTimeout(patience));

    const writes = () => store.getState().writes;
    const without = (gone) => ({ writes: writes().filter(({ key }) => !gone.some((each) => each.key === key)) });

    function withDependents(key) {
        const family = [];
        for (const write of writes()) {
            if (write.key === key || family.some((earlier) => dependsOn(write, earlier))) family.push(write);
        }
        return family;
    }

    /** An upload exists only for the write that needs it, so it is retried and discarded with it. */
    function withUploads(family) {
        const isNeeded = (write) => family.some(({ needs }) => needs?.includes(write.id));
        return [
            ...writes().filter((write) => isUpload(write) && !family.includes(write) && isNeeded(write)),
            ...family,
        ];
    }

    function save(changed) {
        store.setState({ writes: [...without(changed).writes, ...changed].sort((a, b) => a.order - b.order) });
        return Promise.all(changed.map((write) => storage.keep(prefix + write.key, write)));
    }

    async function remove(gone) {
        store.setState(without(gone));
        await storage.remove(gone.map(({ key }) => prefix + key));
        for (const write of gone) kindOf(write).cleanUp(write);
    }

    /** Later writes to a record were made on top of this one, so they must not conflict with it. */
    function rebaseOn(acknowledged, record) {
        const later = writes().filter(
            ({ type, id, failure }) => type === acknowledged.type && id === record?.id && !failure,
        );
        const rebased = later.map((write) => kindOf(write).rebase(write, record, acknowledged));
        return save(rebased.filter((write, index) => write !== later[index]));
    }

    const fail = (key, failure) => save(withDependents(key).map((write) => ({ ...write, failure })));

    async function deliver(write) {
        const kind = kindOf(write);
        try {
            if (write.creates && !write.wasTried) await save([{ ...write, wasTried: true }]).catch(() => {});
            const { data, at } = await kind.send(workspace, write);
            workspace.sync.applyAnswer(write, data, at, without([write]));
            await rebaseOn(write, data);
            await remove([write]);
        } catch (error) {
            if (!error.isRefusal) throw error;
            if (kind.isBookkeeping) return remove([write]);
            await fail(write.key, { code: error.code, message: error.message });
        }
    }

    function nextToSend(isInLane) {
        if (signal.aborted || store.getState().connection !== 'online') return null;
        const write = nextInLane(writes(), isInLane, !areUploadsSlow);
        return write && !beingStored.has(write.key) ? write : null;
    }

    function nextUpload() {
        const upload = nextToSend(isUpload);
        if (upload) {
            patience ??= setTimeout(stopWaitingForUploads, PATIENCE_MS);
        } else {
            clearTimeout(patience);
            patience = null;
            areUploadsSlow = false;
        }
        return upload;
    }

    function stopWaitingForUploads() {
        areUploadsSlow = true;
        wakeLanes();
    }

    const lanes = [nextUpload, () => nextToSend((write) => !isUpload(write))].map((next) =>
        createLane(workspace, { next, deliver: (write) => deliver(write).then(wakeLanes) }),
    );

    function wakeLanes() {
        for (const lane of lanes) lane.runUnlessResting();
    }

    function flush() {
        for (const lane of lanes) lane.run();
    }

    const discard = (key) => remove(withUploads(withDependents(key))).then(flush);

    return {
        flush,
        /** Also how a waiting upload is cancelled, so that its message keeps its text. */
        fail: (key, failure) => fail(key, failure).then(flush),

        async restore() {
            const stored = [...(await storage.readUnder(prefix)).values()].sort((a, b) => a.order - b.order);
            lastOrder = stored.at(-1)?.order ?? 0;
            store.setState({ writes: stored });
        },

        /** Shows the write at once, and resolves when it is safe on the device. Rejects if it cannot be kept. */
        async add(call) {
            const madeAt = workspace.connection.now();
            const write = { ...call, key: newId(), order: ++lastOrder, madeAt, authorId: workspace.memberId };
            const replaced = kindOf(write).isBookkeeping ? writes().filter(({ path }) => path === write.path) : [];
            beingStored.add(write.key);
            try {
                await save([write]);
                await remove(replaced);
            } catch (error) {
                store.setState(without([write]));
                throw Object.assign(error, { code: 'deviceFull' });
            } finally {
                beingStored.delete(write.key);
                flush();
            }
        },

        async retry(key) {
            const failed = withUploads(withDependents(key)).filter((write) => write.failure);
            await save(failed.map((write) => ({ ...write, failure: undefined, order: ++lastOrder })));
            flush();
        },

        discard,

        /** Drops a queued create that the server cannot have stored. Resolves with whether there was one. */
        async takeBack(id) {
            const create = writes().find(
                (write) => write.creates && write.id === id && (write.failure || !write.wasTried),
            );
            if (create) await discard(create.key);
            return Boolean(create);
        },
    };
}

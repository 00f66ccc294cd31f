import { createWriteStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

/** A new name survives a power cut only once its folder is on disk too. */
async function flushFolder(folder) {
    if (process.platform === 'win32') return;
    const handle = await open(folder);
    await handle.sync().finally(() => handle.close());
}

/**
 * Keeps bytes under keys, in a folder. It asks for nothing that an object store lacks: a key is
 * written once, and is never listed, renamed or appended to. The database says which keys exist.
 */
export async function createFileStore({ dataDir }) {
    const root = path.join(dataDir, 'files');
    await mkdir(root, { recursive: true, mode: 0o700 });
    const pathOf = (key) => path.join(root, key.slice(0, 2), key);

    return {
        /** Streams `source` in, and resolves with its size once it is durable. After a failure, `remove` the key. */
        async put(key, source) {
            const folder = path.dirname(pathOf(key));
            if (await mkdir(folder, { recursive: true })) await flushFolder(root);
            const handle = await open(pathOf(key), 'wx', 0o600);
            const sink = createWriteStream(null, { fd: handle, flush: true });
            await pipeline(source, sink);
            await flushFolder(folder);
            return sink.bytesWritten;
        },

        /** Resolves with a stream of the bytes, or of the inclusive `range` `{ start, end }`. */
        read: async (key, range) => (await open(pathOf(key))).createReadStream(range),

        /** Calls `use` with a path to the bytes, for libraries that must seek in them. */
        withLocalCopy: (key, use) => use(pathOf(key)),

        /** Does nothing if the key is missing. */
        remove: (key) => rm(pathOf(key), { force: true }),
    };
}

const STORE = 'unsent';

const opened = new Map();
let database;

const openDatabase = () =>
    new Promise((resolve, reject) => {
        const request = indexedDB.open('tcb-files');
        request.onupgradeneeded = () => request.result.createObjectStore(STORE);
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
    });

async function inStore(mode, ask) {
    database ??= await openDatabase();
    const transaction = database.transaction(STORE, mode);
    const request = ask(transaction.objectStore(STORE));
    return new Promise((resolve, reject) => {
        transaction.oncomplete = () => resolve(request.result);
        transaction.onabort = () => reject(transaction.error);
    });
}

export const keptFiles = {
    // The bytes themselves: a stored File may only point at the disk, and private Safari stores no Blob.
    async keep(id, { blob }) {
        const bytes = await blob.arrayBuffer();
        await inStore('readwrite', (store) => store.put({ bytes, type: blob.type }, id));
    },

    async read(id) {
        const kept = !opened.has(id) && (await inStore('readonly', (store) => store.get(id)));
        if (kept && !opened.has(id)) {
            const blob = new Blob([kept.bytes], { type: kept.type });
            opened.set(id, { blob, uri: URL.createObjectURL(blob) });
        }
        return opened.get(id) ?? null;
    },

    async remove(id) {
        await inStore('readwrite', (store) => store.delete(id));
        URL.revokeObjectURL(opened.get(id)?.uri);
        opened.delete(id);
    },

    ids: () => inStore('readonly', (store) => store.getAllKeys()),
};

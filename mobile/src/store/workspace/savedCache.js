import { shallow } from 'zustand/shallow';
import { storage } from '../../device/storage';
import { prefixOf } from '../storageKeys';
import { inPieces, shardsOf, wholeResultsIn } from './shards';

// Android allows 6 MB in all and about 2 MB in one value. Most of this is ids and keys, at a byte a character.
const MOST_CHARACTERS = 2_400_000;
const LARGEST_PIECE = 800_000;
const SAVE_DELAY_MS = 1000;
const MANIFEST = 'manifest';

/** A cache in another format is ignored and read again from the server. */
const FORMAT = 1;

const isSame = (a, b) => shallow(a.entries, b.entries) && shallow(a.result, b.result) && a.total === b.total;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

// A changed record gets a new entry, so each is measured only once.
const entrySizes = new WeakMap();

function sizeOfEntry(entry) {
    if (!entrySizes.has(entry)) entrySizes.set(entry, JSON.stringify(entry).length);
    return entrySizes.get(entry);
}

const sizeOfPiece = ({ entries, ...rest }) => JSON.stringify(rest).length + sum(entries.map(sizeOfEntry));

/** The copy of the cache that a cold or offline start opens. */
export function createSavedCache(workspace) {
    const { store, signal } = workspace;
    const prefix = prefixOf('cache', workspace);
    let written = new Map();
    let saving = Promise.resolve();
    let timer = null;
    workspace.onClose(() => clearTimeout(timer));

    /** Part of a list is of no use, so a shard is stored whole or leaves its room to others. */
    function piecesThatFit(state) {
        let room = MOST_CHARACTERS;
        const fitting = shardsOf(state, workspace.queries.isWatched).flatMap((shard) => {
            const pieces = inPieces(shard);
            const sizes = pieces.map(sizeOfPiece);
            if (sum(sizes) > room || Math.max(...sizes) > LARGEST_PIECE) return [];
            room -= sum(sizes);
            return pieces;
        });
        return new Map(fitting.map((piece) => [piece.name, piece]));
    }

    /** The cursor is stored last, so that the records are never older than it claims. */
    async function save() {
        const storedKeys = await storage.keysUnder(prefix);
        const state = store.getState();
        if (signal.aborted || state.cursor === null) return;
        const fitting = piecesThatFit(state);
        await storage.remove(
            storedKeys.filter((key) => key !== prefix + MANIFEST && !fitting.has(key.slice(prefix.length))),
        );
        for (const [name, piece] of fitting) {
            const before = storedKeys.includes(prefix + name) && written.get(name);
            if (!before || !isSame(before, piece)) await storage.writeJson(prefix + name, JSON.stringify(piece));
        }
        written = fitting;
        const { cursor, resetAt, refetchAt, changedAt } = state;
        const manifest = {
            format: FORMAT,
            names: [...fitting.keys()],
            marks: { cursor, resetAt, refetchAt, changedAt },
        };
        await storage.writeJson(prefix + MANIFEST, JSON.stringify(manifest));
    }

    function saveNow() {
        clearTimeout(timer);
        timer = null;
        saving = saving.then(save).catch(discard);
        return saving;
    }

    const discard = () => storage.removeUnder(prefix).catch(() => {});

    async function load() {
        const stored = await storage.readUnder(prefix);
        const manifest = stored.get(MANIFEST);
        if (manifest?.format !== FORMAT) return;
        const shards = manifest.names.map((name) => stored.get(name)).filter(Boolean);
        const items = shards.flatMap(({ type, entries }) =>
            entries.map((entry) => ({ type, id: entry.record.id, ...entry })),
        );

        workspace.records.put(items, { ...manifest.marks, queries: wholeResultsIn(shards) });
    }

    return {
        saveNow,
        finished: () => saving,
        async restore() {
            await load().catch(discard);
            store.subscribe((state, before) => {
                const moved = ['records', 'queries', 'cursor'].some((part) => state[part] !== before[part]);
                if (moved && !signal.aborted) timer ??= setTimeout(saveNow, SAVE_DELAY_MS);
            });
        },
    };
}

import { once } from 'node:events';
import { mayViewFiles, splitFileName } from '@tcb/domain/files';
import { pageOfIds } from '../../platform/database/paging.js';
import { groupRows, inChunks, pick, rowsById } from '../../platform/database/rows.js';
import { forbidden } from '../../platform/errors.js';
import { findContainer } from '../projects/containers.js';
import { INDEX_HEAD, INDEX_NAME, indexLines } from './archiveIndex.js';
import { findPlace } from './finding.js';
import { foldersIn } from './folders.js';
import { insertReceipts } from './receipts.js';
import { dispositionOf } from './serving.js';
import { logInSpace } from './telling.js';

const PAGE_SIZE = 200;

/** Gives out paths that every system can unpack, and none twice whatever the case. */
function createPaths() {
    const taken = new Set([INDEX_NAME]);
    const repeats = new Map();
    return (folderPath, name) => {
        const [stem, extension] = splitFileName(name.replace(/[<>:"/\\|?*]|[. ]$/g, '_'));
        const wanted = folderPath + stem + extension;
        let path = wanted;
        while (taken.has(path.toLowerCase())) {
            repeats.set(wanted, (repeats.get(wanted) ?? 1) + 1);
            path = `${folderPath}${stem} (${repeats.get(wanted)})${extension}`;
        }
        taken.add(path.toLowerCase());
        return path;
    };
}

/** The place and every folder under it, each with the `path` that its files start with. */
function placesUnder(placeId, folders, claimPath) {
    const childrenOf = groupRows(folders, 'placeId');
    const walk = (id, path) => [
        { id, path },
        ...childrenOf(id).flatMap((folder) => walk(folder.id, `${claimPath(path, folder.name)}/`)),
    ];
    return walk(placeId, '');
}

async function* pagesOfFiles(db, placeId) {
    const listed = db.selectFrom('files').where('placeId', '=', placeId).where('state', '=', 'listed');
    let cursor;
    do {
        const { ids, next } = await pageOfIds(listed, { cursor, limit: PAGE_SIZE }, { by: 'nameKey' });
        const files = (await rowsById(db, 'files', ids)).filter((file) => file.state === 'listed');
        yield files.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
        cursor = next;
    } while (cursor);
}

/** Adds one file at a time, as fast as the reader takes them, and resolves with what it added. */
async function fillArchive(scope, zip, { container, placeId }, signal) {
    const claimPath = createPaths();
    const folders = await foldersIn(scope.db, container).selectAll().orderBy('nameKey').execute();
    const add = (source, entry) => Promise.all([once(zip, 'entry', { signal }), zip.append(source, entry)]);
    const index = [INDEX_HEAD];
    const added = [];
    for (const place of placesUnder(placeId, folders, claimPath)) {
        if (place.path) await add('', { name: place.path, type: 'directory' });
        for await (const page of pagesOfFiles(scope.db, place.id)) {
            const files = page.map((file) => ({ ...file, path: claimPath(place.path, file.name) }));
            index.push(await indexLines(scope, files));
            for (const file of files) {
                const bytes = await scope.services.fileStore.read(file.blobId);
                bytes.on('error', (error) => zip.destroy(error));
                await add(bytes, { name: file.path, date: file.updatedAt }).finally(() => bytes.destroy());
                added.push(pick(file, ['id', 'versionNumber', 'containerType', 'containerId']));
            }
        }
    }
    await add(index.join(''), { name: INDEX_NAME });
    return added;
}

async function noteHandover({ services, viewer }, query, name, files) {
    await services.write(viewer.workspaceId, async (tx) => {
        await tx.actAs(viewer.id);
        for (const chunk of inChunks(files)) {
            const left = await tx.db
                .selectFrom('files')
                .select('id')
                .where(
                    'id',
                    'in',
                    chunk.map(({ id }) => id),
                )
                .execute();
            const leftIds = new Set(left.map(({ id }) => id));
            await insertReceipts(
                tx,
                chunk.filter(({ id }) => leftIds.has(id)),
                'downloaded',
            );
        }
        await logInSpace(tx, query, 'archiveDownloaded', name);
    });
}

/** Streams the current versions of a folder or a whole container. They are stored as they are: most are compressed already. */
export async function downloadArchive(scope, { query, request, reply }) {
    const container = await findContainer(scope, query.containerType, query.containerId);
    if (!mayViewFiles(scope.viewer)) throw forbidden('Your level may not view files');
    const placeId = await findPlace(scope, container, query.folderId);
    const { name } = query.folderId ? await scope.row('folder', placeId) : container;
    reply.type('application/zip').header('content-disposition', dispositionOf(`${name.replace(/[/\\]/g, '-')}.zip`));
    if (request.method === 'HEAD') return reply.send();

    // Loaded when first needed, which shortens every start.
    const { default: archiver } = await import('archiver');
    const zip = archiver('zip', { store: true });
    const reading = new AbortController();
    reply.raw.on('close', () => reading.abort());
    fillArchive(scope, zip, { container, placeId }, reading.signal)
        .then((files) => noteHandover(scope, query, name, files))
        .then(() => zip.finalize())
        .catch((error) => {
            if (!reading.signal.aborted) scope.services.log.error(error);
            // Cut off, so that nobody takes half a ZIP for the whole.
            reply.raw.destroy();
        });
    return reply.send(zip);
}

import { FILE_LIMITS, mayViewFiles, nameKeyOf } from '@tcb/domain/files';
import { groupRows, pick, rowsById } from '../../platform/database/rows.js';
import { conflict, invalid } from '../../platform/errors.js';
import { findContainer, findOpenContainer } from '../projects/containers.js';
import { findPlace, folderIdOf } from './finding.js';
import { ifViewable } from './listing.js';
import { named } from './rows.js';

export const folderType = {
    name: 'folder',
    load: (db, ids) => rowsById(db, 'folders', ids),
    canView: mayViewFiles,
    present: (row) => ({
        ...pick(row, ['id', 'containerType', 'containerId', 'name', 'createdBy', 'createdAt', 'version']),
        parentId: folderIdOf(row),
    }),
};

export const foldersIn = (db, container) => db.selectFrom('folders').where('containerId', '=', container.id);

export async function listFolders(scope, { query }) {
    const container = await findContainer(scope, query.containerType, query.containerId);
    return scope.page('folder', ifViewable(foldersIn(scope.db, container), scope.viewer), query, { by: 'nameKey' });
}

/** Refuses a place that would make a loop, a tree that is too deep, or two folders of one name. */
async function checkPlace(tx, container, { id, name, placeId }) {
    const folders = await foldersIn(tx.db, container).select(['id', 'placeId', 'nameKey']).execute();
    const [childrenOf, withId] = [groupRows(folders, 'placeId'), groupRows(folders, 'id')];
    const lineOf = (at) => (at === container.id ? [] : [at, ...lineOf(withId(at)[0].placeId)]);
    const heightOf = (at) => 1 + Math.max(0, ...childrenOf(at).map((child) => heightOf(child.id)));

    const above = lineOf(placeId);
    if (above.includes(id)) throw invalid('parentId', 'A folder cannot go inside itself');
    if (above.length + heightOf(id) > FILE_LIMITS.folderDepth) {
        throw invalid('parentId', `Folders can be at most ${FILE_LIMITS.folderDepth} deep`);
    }
    if (childrenOf(placeId).some((other) => other.id !== id && other.nameKey === nameKeyOf(name))) {
        throw invalid('name', `There is already a folder named ${name} there`);
    }
}

export async function createFolder(tx, { body: { id, containerType, containerId, parentId, name } }) {
    const container = await findOpenContainer(tx, containerType, containerId);
    tx.demand('create', 'file');
    const { audience } = container;
    const placeId = await findPlace(tx, container, parentId);
    await checkPlace(tx, container, { id, name, placeId });
    await tx.db
        .insertInto('folders')
        .values({
            id,
            audience,
            containerType,
            containerId,
            placeId,
            ...named(name),
            createdBy: tx.viewer.id,
            createdAt: tx.now,
        })
        .execute();
    tx.changed('folder', id, audience);
    return id;
}

export async function editFolder(tx, { params, body }) {
    const folder = await tx.row('folder', params.id);
    const container = await findOpenContainer(tx, folder.containerType, folder.containerId);
    tx.demand('edit', 'file');
    const { name = folder.name, parentId = folderIdOf(folder) } = body;
    const placeId = await findPlace(tx, container, parentId);
    await checkPlace(tx, container, { id: folder.id, name, placeId });
    await tx.update('folders', 'folder', folder, { ...named(name), placeId });
    return folder.id;
}

/** Only an empty folder goes, so that nobody removes files that they have not looked at. */
export async function deleteFolder(tx, { params }) {
    const folder = await tx.row('folder', params.id);
    const container = await findOpenContainer(tx, folder.containerType, folder.containerId);
    if (folder.createdBy !== tx.viewer.id) tx.demand('delete', 'file');
    const holdsAny = (query) => query.select('id').where('placeId', '=', folder.id).limit(1).executeTakeFirst();
    const isInUse =
        (await holdsAny(tx.db.selectFrom('files').where('state', '=', 'listed'))) ??
        (await holdsAny(foldersIn(tx.db, container)));
    if (isInUse) throw conflict(`${folder.name} is not empty. Move or delete what is in it first.`);
    await tx.db.deleteFrom('folders').where('id', '=', folder.id).execute();
    tx.changed('folder', folder.id, folder.audience);
}

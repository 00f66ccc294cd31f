import { forbidden, invalid, notFound } from '../../platform/errors.js';
import { findOpenContainer } from '../projects/containers.js';
import { sharesOf } from './rows.js';

/** A file to read. The id of a project's file also leads to its share, for someone who can see only that. */
export async function findReadable(scope, id) {
    const [file] = await scope.rows('file', [id]);
    if (file) return file;
    const shareIds = (await sharesOf(scope.db, [id])).map((share) => share.id);
    const [share] = await scope.rows('file', shareIds);
    if (!share) throw notFound();
    return share;
}

/** A file in a project's or a space's Files. */
export async function findListed(scope, id) {
    const file = await scope.row('file', id);
    if (file.state === 'binned') throw notFound(`${file.name} is in the bin`);
    if (file.state !== 'listed') throw invalid('id', 'This is an attachment, not a file of a project or a space');
    return file;
}

/** The same for a write, with its `container`. `may(viewer, file)` is the rule from `domain/files.js`. */
export async function findChangeable(tx, id, may = () => true) {
    const file = await findListed(tx, id);
    const container = await findOpenContainer(tx, file.containerType, file.containerId);
    if (!may(tx.viewer, file)) throw forbidden();
    return { ...file, container };
}

/** The `placeId` of a folder of the container, or of its top level. */
export async function findPlace(scope, container, folderId) {
    if (!folderId) return container.id;
    const folder = await scope.row('folder', folderId);
    if (folder.containerId !== container.id) throw invalid('folderId', `That folder is not in ${container.name}`);
    return folder.id;
}

/** The same for a folder that was chosen long ago, and may be gone. */
export const placeIfStillThere = async (scope, containerId, folderId) =>
    folderId && (await scope.rows('folder', [folderId])).length > 0 ? folderId : containerId;

export const folderIdOf = ({ placeId, containerId }) => (placeId === containerId ? null : placeId);

/** For `where(isNotArchived(column))`, where the column holds a container's id. */
export const isNotArchived = (column) => (eb) =>
    eb.and(
        ['spaces', 'projects'].map((table) =>
            eb.not(
                eb.exists(
                    eb
                        .selectFrom(table)
                        .select(`${table}.id`)
                        .whereRef(`${table}.id`, '=', column)
                        .where('archived', '=', true),
                ),
            ),
        ),
    );

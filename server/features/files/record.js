import { can } from '@tcb/domain/access';
import { groupRows, pick, rowsById } from '../../platform/database/rows.js';

const FIELDS = [
    'id',
    'ownerId',
    'containerType',
    'containerId',
    'sourceId',
    'name',
    'mime',
    'sizeBytes',
    'width',
    'height',
    'hasThumbnail',
    'versionNumber',
    'createdAt',
    'updatedAt',
    'deletedAt',
    'version',
];

const recordType = (records, name) => records.types.find((type) => type.name === name);

/** A function from an attachment to the row of its parent. */
async function loadParents(db, files, readerIds, records) {
    const filesOf = groupRows(files, 'parentType');
    const parents = new Map();
    for (const type of new Set(files.map((file) => file.parentType))) {
        if (!recordType(records, type)) continue;
        const ids = [...new Set(filesOf(type).map((file) => file.parentId))];
        parents.set(type, await records.load(db, type, ids, readerIds));
    }
    return (file) => parents.get(file.parentType)?.get(file.parentId);
}

function canView(viewer, file, records) {
    if (file.containerId) return viewer.isGuest || can(viewer, 'view', 'file');
    if (!recordType(records, file.parentType)) return true;
    return Boolean(file.parent) && records.isVisible(viewer, file.parentType, file.parent);
}

/** Where an attachment came from. */
function originOf({ parent, parentType }, viewer, records) {
    if (!parent || !recordType(records, parentType).describe) return null;
    return { type: parentType, ...pick(records.describe(viewer, parentType, parent), ['title', 'link']) };
}

export const fileType = {
    name: 'file',
    async load(db, ids, readerIds, records) {
        const files = await rowsById(db, 'files', ids);
        const parentOf = await loadParents(db, files, readerIds, records);
        return files.map((file) => ({ ...file, parent: parentOf(file) }));
    },
    canView,
    present: (row, viewer, records) => ({
        ...pick(row, FIELDS),
        url: `/api/files/${row.id}/content`,
        origin: originOf(row, viewer, records),
    }),
    searchGroup: 'files',
    searchText: (row) => row.name,
    describe(row, viewer, records) {
        const origin = originOf(row, viewer, records);
        return { title: row.name, text: origin?.title ?? '', link: origin?.link ?? `/files/${row.id}` };
    },
};

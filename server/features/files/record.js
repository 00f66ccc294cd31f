import { approvalStateOf, mayViewFiles } from '@tcb/domain/files';
import { prepared } from '../../platform/database/prepared.js';
import { groupRows, pick, rowsById } from '../../platform/database/rows.js';
import { refreshNotices } from '../notifications/notify.js';
import { folderIdOf } from './finding.js';
import { containerAudienceOf, sharesOf } from './rows.js';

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

const idsOf = (rows) => rows.map((row) => row.id);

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

const selectFiles = prepared((db, p) =>
    db
        .selectFrom('files')
        .leftJoin('projects', 'projects.id', 'files.containerId')
        .leftJoin('spaces', 'spaces.id', 'files.containerId')
        .selectAll('files')
        .select(({ fn }) => fn.coalesce('projects.name', 'spaces.name').as('containerName'))
        .where('files.id', 'in', p.ids),
);

const selectApprovals = prepared((db, p) =>
    db
        .selectFrom('fileApprovals')
        .innerJoin('files', 'files.id', 'fileApprovals.fileId')
        .select(['fileId', 'approverId', 'fileApprovals.state', 'fileApprovals.versionNumber', 'audience'])
        .where('fileId', 'in', p.fileIds)
        .orderBy('askedAt'),
);

/** A function from a container's file to its `shares`, its `source`, and the `approvals` of it and its shares. */
async function loadRelatives(db, files) {
    if (files.length === 0) return () => ({ shares: [], approvals: [] });
    const shares = await sharesOf(db, idsOf(files));
    const sources = await rowsById(db, 'files', files.map((file) => file.sourceId).filter(Boolean));
    const approvals = await selectApprovals(db, { fileIds: idsOf([...files, ...shares]) });
    const [sharesFor, sourceFor] = [groupRows(shares, 'sourceId'), groupRows(sources, 'id')];
    const approvalsFor = groupRows(approvals, 'fileId');
    return (file) => ({
        shares: sharesFor(file.id),
        source: sourceFor(file.sourceId)[0],
        approvals: idsOf([file, ...sharesFor(file.id)]).flatMap(approvalsFor),
    });
}

/** Where one version stands, counting the spaces that the viewer is in. */
export const approvalOf = (file, viewer, number) =>
    approvalStateOf(
        file.approvals.filter((each) => each.versionNumber === number && viewer.audiences.has(each.audience)),
    );

function canView(viewer, file, records) {
    if (file.containerId) return mayViewFiles(viewer);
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
        const files = (await selectFiles(db, { ids })).filter((file) => file.state !== 'withdrawn');
        const parentOf = await loadParents(db, files, readerIds, records);
        const relativesOf = await loadRelatives(
            db,
            files.filter((file) => file.containerId),
        );
        return files.map((file) => ({ ...file, ...relativesOf(file), parent: parentOf(file) }));
    },
    // A space's bin is its staff's, but a guest keeps sight of what they put there.
    reaches: (viewer, row) => row.deletedBy === viewer.id && viewer.audiences.has(containerAudienceOf(row)),
    canView,
    present: (row, viewer, records) => ({
        ...pick(row, FIELDS),
        folderId: folderIdOf(row),
        url: `/api/files/${row.id}/content`,
        approval: approvalOf(row, viewer, row.versionNumber),
        shareCount: row.shares.length,
        sharedSpaceIds: row.shares
            .filter(({ audience }) => viewer.audiences.has(audience))
            .map(({ containerId }) => containerId)
            .sort(),
        sourceProjectId: viewer.audiences.has(row.source?.audience) ? row.source.containerId : null,
        origin: originOf(row, viewer, records),
    }),
    searchGroup: 'files',
    searchText: (row) => row.name,
    isSearchHit: (viewer, row) => !viewer.audiences.has(row.source?.audience),
    describe(row, viewer, records) {
        const origin = originOf(row, viewer, records);
        if (origin) return { title: row.name, text: origin.title, link: origin.link };
        const text = [row.containerName, `Version ${row.versionNumber}`].filter(Boolean).join(' · ');
        return { title: row.name, text, link: `/files/${row.id}` };
    },
    containerChanged: (tx, { id }) =>
        refreshNotices(tx, { type: 'file', ids: tx.db.selectFrom('files').select('id').where('containerId', '=', id) }),
};

/**
 * The `load` of a type whose rows belong to a file. They are out of everyone's sight while it is not listed.
 * Each gets the `personName` of the member in `personColumn`.
 */
export function loadWithFile(table, personColumn) {
    const select = prepared((db, p) =>
        db
            .selectFrom(table)
            .innerJoin('files', 'files.id', `${table}.fileId`)
            .innerJoin('members', 'members.id', `${table}.${personColumn}`)
            .selectAll(table)
            .select('members.displayName as personName')
            .select(['files.audience', 'files.name as fileName', 'files.containerType', 'files.containerId'])
            .where(`${table}.id`, 'in', p.ids)
            .where('files.state', '=', 'listed'),
    );
    return (db, ids) => select(db, { ids });
}

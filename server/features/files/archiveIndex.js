import { stringify } from 'csv-stringify/sync';
import { groupRows } from '../../platform/database/rows.js';

export const INDEX_NAME = 'index.csv';

const HEADINGS = [
    'File',
    'Version',
    'In this ZIP',
    'Uploaded',
    'Uploaded by',
    'Bytes',
    'Note',
    'Approver',
    'Decision',
    'Decided',
    'Comment',
];

const DECISIONS = {
    pending: 'Awaiting approval',
    approved: 'Approved',
    changesRequested: 'Changes requested',
    superseded: 'Not decided',
    lapsed: 'Left without deciding',
};

/** With the mark that makes a spreadsheet read it as UTF-8. */
export const INDEX_HEAD = stringify([HEADINGS], { bom: true });

/** The index's lines for some files, each with its `path`: one per version, or per approval of a version. */
export async function indexLines(scope, files) {
    const ids = files.map((file) => file.id);
    const rowsOf = (table, by) =>
        scope.db.selectFrom(table).selectAll().where('fileId', 'in', ids).orderBy(by).execute();
    const [versions, approvals] = [await rowsOf('fileVersions', 'number'), await rowsOf('fileApprovals', 'askedAt')];
    const peopleIds = [...versions.map((row) => row.uploaderId), ...approvals.map((row) => row.approverId)];
    const people = await scope.records('member', [...new Set(peopleIds)].filter(Boolean));
    const nameOf = (id) => people.find((person) => person.id === id)?.displayName;
    const [versionsOf, approvalsOf] = [groupRows(versions, 'fileId'), groupRows(approvals, 'fileId')];

    function linesOf(file, { number, createdAt, uploaderId, sizeBytes, note }) {
        const isIncluded = number === file.versionNumber ? 'yes' : 'no';
        const start = [file.path, number, isIncluded, createdAt, nameOf(uploaderId), sizeBytes, note];
        const asked = approvalsOf(file.id).filter((approval) => approval.versionNumber === number);
        return (asked.length > 0 ? asked : [{}]).map(({ approverId, state, decidedAt, comment }) => [
            ...start,
            nameOf(approverId),
            DECISIONS[state],
            decidedAt,
            comment,
        ]);
    }
    const lines = files.flatMap((file) => versionsOf(file.id).flatMap((version) => linesOf(file, version)));
    return stringify(lines, { escape_formulas: true });
}

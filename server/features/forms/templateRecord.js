import { audiences } from '@tcb/domain/audiences';
import { mayUseForms } from '@tcb/domain/forms';
import { HITS_PER_TYPE, matchesQuery } from '@tcb/domain/search';
import { groupRows, pick, rowsById } from '../../platform/database/rows.js';

const FIELDS = [
    'id',
    'workspaceId',
    'name',
    'category',
    'fields',
    'approverLevel',
    'createdBy',
    'createdAt',
    'version',
];

const NO_PAGE = { items: [], next: null };

const searchText = (row) => `${row.name} ${[row.category, ...row.fields.map((field) => field.label)].join(' · ')}`;

const spacesInSight = (viewer, row) => row.spaceIds.filter((id) => viewer.audiences.has(audiences.space(id)));

function publishedIn({ db }, spaceAudiences) {
    const ids = db.selectFrom('formPublications').select('templateId').where('audience', 'in', spaceAudiences);
    return db.selectFrom('formTemplates').where('id', 'in', ids);
}

/** The index holds a form for the staff, so a guest's few forms are matched one by one. */
async function findTemplates(scope, query) {
    if (!scope.viewer.isGuest) return scope.services.searchIndex.find(scope, 'formTemplate', query);
    const published = await publishedIn(scope, scope.audiences).selectAll().orderBy('createdAt', 'desc').execute();
    const hits = published.filter((row) => matchesQuery(searchText(row), query)).slice(0, HITS_PER_TYPE);
    return scope.rows(
        'formTemplate',
        hits.map(({ id }) => id),
    );
}

export const templateType = {
    name: 'formTemplate',
    async load(db, ids) {
        const rows = await rowsById(db, 'formTemplates', ids);
        const publications = await db
            .selectFrom('formPublications')
            .selectAll()
            .where('templateId', 'in', ids)
            .execute();
        const publicationsOf = groupRows(publications, 'templateId');
        return rows.map((row) => ({
            ...row,
            spaceIds: publicationsOf(row.id)
                .map(({ spaceId }) => spaceId)
                .sort(),
        }));
    },
    reaches: (viewer, row) => spacesInSight(viewer, row).length > 0,
    canView: mayUseForms,
    present: (row, viewer) => ({
        ...pick(row, FIELDS),
        spaceIds: spacesInSight(viewer, row),
        isPublished: row.spaceIds.length > 0,
    }),
    describe: (row) => ({ title: row.name, text: row.category, link: `/forms/${row.id}` }),
    searchGroup: 'forms',
    searchText,
    find: findTemplates,
    async containerDeleted(tx, { id }) {
        const deleting = tx.db.deleteFrom('formPublications').where('spaceId', '=', id);
        for (const { templateId } of await deleting.returning('templateId').execute()) {
            tx.changed('formTemplate', templateId, audiences.staff(tx.workspaceId));
        }
    },
};

export async function listTemplates(scope, { query }) {
    const { db, viewer } = scope;
    const space = query.spaceId && (await scope.row('space', query.spaceId));
    if (!mayUseForms(viewer)) return NO_PAGE;
    const templates =
        space || viewer.isGuest
            ? publishedIn(scope, space ? [space.audience] : scope.audiences)
            : db.selectFrom('formTemplates').where('workspaceId', '=', viewer.workspaceId);
    return scope.page('formTemplate', templates, query, { by: 'nameKey' });
}

import { isAdmin } from '@tcb/domain/access';
import { audiences } from '@tcb/domain/audiences';
import { HITS_PER_TYPE, matchesQuery } from '@tcb/domain/search';
import { groupRows, pick, rowsById } from '../../platform/database/rows.js';

const FIELDS = [
    'id',
    'workspaceId',
    'userId',
    'displayName',
    'email',
    'level',
    'departmentId',
    'rankId',
    'groupIds',
    'isGuest',
    'active',
    'leftAt',
    'createdAt',
    'version',
];

/** The spaces or groups that these members are in, as a function from member id to their ids. */
async function joinedBy(db, memberIds, table, audienceOf) {
    const rows = await db
        .selectFrom('audienceMembers')
        .innerJoin(table, (join) =>
            join.on(`${table}.id`, '=', (eb) =>
                eb.fn('substr', ['audienceMembers.audience', eb.lit(audienceOf('').length + 1)]),
            ),
        )
        .select(['memberId', `${table}.id`])
        .where('memberId', 'in', memberIds)
        // Ids are hexadecimal, so this is one range of the index, however many chats a member has.
        .where('audienceMembers.audience', '>', audienceOf('0'))
        .where('audienceMembers.audience', '<', audienceOf('g'))
        .execute();
    const rowsOf = groupRows(rows, 'memberId');
    return (memberId) =>
        rowsOf(memberId)
            .map(({ id }) => id)
            .sort();
}

const isIn = (viewer, spaceId) => viewer.audiences.has(audiences.space(spaceId));

function visibleMembers(scope) {
    const { workspaceId, isGuest, id } = scope.viewer;
    if (!isGuest) return scope.db.selectFrom('members').where('workspaceId', '=', workspaceId);
    const inMySpaces = scope.db
        .selectFrom('audienceMembers')
        .select('memberId')
        .where('audience', 'in', scope.audiences);
    return scope.db.selectFrom('members').where((eb) => eb.or([eb('id', '=', id), eb('id', 'in', inMySpaces)]));
}

/** The index holds addresses, which a guest must not be able to probe, so guests match on names alone. */
async function findMembers(scope, query) {
    if (!scope.viewer.isGuest) return scope.services.searchIndex.find(scope, 'member', query);
    const people = await visibleMembers(scope).select(['id', 'displayName']).orderBy('createdAt', 'desc').execute();
    const hits = people.filter(({ displayName }) => matchesQuery(displayName, query)).slice(0, HITS_PER_TYPE);
    return scope.rows(
        'member',
        hits.map(({ id }) => id),
    );
}

export const memberType = {
    name: 'member',
    async load(db, ids) {
        const rows = await rowsById(db, 'members', ids);
        const spacesOf = await joinedBy(db, ids, 'spaces', audiences.space);
        const groupsOf = await joinedBy(db, ids, 'groups', audiences.group);
        return rows.map((row) => ({
            ...row,
            audience: audiences.staff(row.workspaceId),
            spaceIds: spacesOf(row.id),
            groupIds: groupsOf(row.id),
        }));
    },
    reaches: (viewer, row) => row.id === viewer.id || row.spaceIds.some((id) => isIn(viewer, id)),
    present: (row, viewer) => ({
        ...pick(row, FIELDS),
        guestSpaceIds: row.isGuest ? row.spaceIds.filter((id) => isAdmin(viewer) || isIn(viewer, id)) : [],
    }),
    describe: (row) => ({ title: row.displayName, text: '', link: null }),
    searchGroup: 'members',
    searchText: (row) => `${row.displayName} ${row.email}`,
    excerptText: (row, viewer) => (viewer.isGuest ? '' : row.email),
    find: findMembers,
};

export const listMembers = (scope, { query }) =>
    scope.page('member', visibleMembers(scope), query, { by: 'createdAt' });

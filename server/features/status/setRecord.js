import { can } from '@tcb/domain/access';
import { audiences } from '@tcb/domain/audiences';
import { hasRules, NO_RULES, wordingFor } from '@tcb/domain/status';
import { groupRows, pick, rowsById } from '../../platform/database/rows.js';
import { spacesUsing } from './guestUses.js';

const SHOWN = ['id', 'color', 'isDone', 'order'];
const STAFF_FIELDS = [...SHOWN, ...Object.keys(NO_RULES), 'guestLabel'];
const GUEST_FIELDS = [...SHOWN, 'who', 'nextIds', 'needsNote', 'needsPhoto', 'turn'];

const presentButton = (button, viewer) => ({
    ...pick(button, viewer.isGuest ? GUEST_FIELDS : STAFF_FIELDS),
    label: wordingFor(viewer, button),
    hasRules: hasRules(button),
});

/** Sets with their buttons in order, whoever may see them. */
export async function loadSets(db, ids) {
    const sets = await rowsById(db, 'statusSets', ids);
    const buttons = await db
        .selectFrom('statusButtons')
        .selectAll()
        .where('setId', 'in', ids)
        .orderBy('order')
        .execute();
    const buttonsOf = groupRows(buttons, 'setId');
    return sets.map((set) => ({ ...set, buttons: buttonsOf(set.id) }));
}

export const loadSet = async (db, id) => (id ? (await loadSets(db, [id]))[0] : undefined);

export const setType = {
    name: 'statusSet',
    async load(db, ids) {
        const spacesOf = await spacesUsing(db, ids);
        return (await loadSets(db, ids)).map((set) => ({ ...set, spaceAudiences: spacesOf(set.id) }));
    },
    reaches: (viewer, row) => row.spaceAudiences.some((audience) => viewer.audiences.has(audience)),
    canView: (viewer, row) => !row.topicId || viewer.isGuest || can(viewer, 'view', 'topic'),
    present: (row, viewer) => ({
        ...pick(row, ['id', 'workspaceId', 'name', 'startId', 'topicId', 'writerId', 'createdAt', 'version']),
        buttons: row.buttons.map((button) => presentButton(button, viewer)),
    }),
};

export function listSets(scope, { query }) {
    const { db, viewer } = scope;
    const sets = db.selectFrom('statusSets').where('audience', '=', audiences.staff(viewer.workspaceId));
    const used = db.selectFrom('statusSetUses').select('statusSetId').where('audience', 'in', scope.audiences);
    return scope.page('statusSet', viewer.isGuest ? sets.where('id', 'in', used) : sets, query, { by: 'createdAt' });
}

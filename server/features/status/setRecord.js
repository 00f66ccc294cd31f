import { can } from '@tcb/domain/access';
import { audiences } from '@tcb/domain/audiences';
import { hasRules, NO_RULES, wordingFor } from '@tcb/domain/status';
import { prepared } from '../../platform/database/prepared.js';
import { groupRows, pick, rowsById } from '../../platform/database/rows.js';
import { spacesOfGuestsUsing } from './guestUses.js';

const SHOWN = ['id', 'color', 'isDone', 'order'];
const STAFF_FIELDS = [...SHOWN, ...Object.keys(NO_RULES), 'guestLabel'];
const GUEST_FIELDS = [...SHOWN, 'who', 'nextIds', 'needsNote', 'needsPhoto', 'turn'];

const presentButton = (button, viewer) => ({
    ...pick(button, viewer.isGuest ? GUEST_FIELDS : STAFF_FIELDS),
    label: wordingFor(viewer, button),
    hasRules: hasRules(button),
});

const selectButtons = prepared((db, p) =>
    db.selectFrom('statusButtons').selectAll().where('setId', 'in', p.ids).orderBy('order'),
);

/** Sets with their buttons in order, whoever may see them. */
export async function loadSets(db, ids) {
    const sets = await rowsById(db, 'statusSets', ids);
    const buttonsOf = groupRows(await selectButtons(db, { ids }), 'setId');
    return sets.map((set) => ({ ...set, buttons: buttonsOf(set.id) }));
}

export const loadSet = async (db, id) => (id ? (await loadSets(db, [id]))[0] : undefined);

export const setType = {
    name: 'statusSet',
    async load(db, ids, readerIds) {
        const spacesOf = await spacesOfGuestsUsing(db, ids, readerIds);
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
    const isUsed = ({ exists, selectFrom }) =>
        exists(
            selectFrom('statusSetUses')
                .select('holderId')
                .whereRef('statusSetId', '=', 'statusSets.id')
                .where('statusSetUses.audience', 'in', scope.audiences),
        );
    return scope.page('statusSet', viewer.isGuest ? sets.where(isUsed) : sets, query, { by: 'createdAt' });
}

import { can } from '@tcb/domain/access';
import { mayUseForms } from '@tcb/domain/forms';
import { LIMITS } from '@tcb/domain/limits';
import { someoneElseApproves } from './approvers.js';

const NEWEST_FIRST = { by: 'createdAt', direction: 'desc' };

const inSight = (scope) => scope.db.selectFrom('formSubmissions').where('audience', 'in', scope.audiences);

/** Most people approve nothing. Finding that out first spares them a walk through everybody's submissions. */
async function approvesAny({ db, viewer }) {
    if (!can(viewer, 'view', 'form')) return false;
    const found = await db
        .selectFrom('formSubmissions')
        .select('approverLevel')
        .where('workspaceId', '=', viewer.workspaceId)
        .where('approverLevel', '<=', viewer.level)
        .orderBy('approverLevel')
        .limit(1)
        .executeTakeFirst();
    return Boolean(found);
}

export async function listSubmissions(scope, { query: { templateId, spaceId, status, mine, ...paging } }) {
    const { viewer } = scope;
    if (spaceId) await scope.row('space', spaceId);
    if (!mayUseForms(viewer)) return { items: [], next: null };
    const filters = { ...(templateId && { templateId }), ...(spaceId && { spaceId }), ...(status && { status }) };
    const matching = inSight(scope).where((eb) => eb.and(filters));
    const visible =
        mine || !(await approvesAny(scope))
            ? matching.where('submitterId', '=', viewer.id)
            : matching
                  .$if(!templateId && !spaceId, (all) => all.where('workspaceId', '=', viewer.workspaceId))
                  .where((eb) => eb('submitterId', '=', viewer.id).or('approverLevel', '<=', viewer.level));
    return scope.page('formSubmission', visible, paging, NEWEST_FIRST);
}

const isInArchivedSpace = (eb) =>
    eb.exists(
        eb
            .selectFrom('spaces')
            .select('spaces.id')
            .whereRef('spaces.id', '=', 'formSubmissions.spaceId')
            .where('archived', '=', true),
    );

export async function waitingSubmissionIds(scope) {
    const { viewer } = scope;
    if (!(await approvesAny(scope))) return [];
    return (
        inSight(scope)
            .select(['id', 'createdAt as since'])
            .where((eb) => eb.and({ workspaceId: viewer.workspaceId, status: 'submitted' }))
            // As an expression, the level cannot tempt the planner away from the index that is in order.
            .where((eb) => eb(eb.cast('approverLevel', 'integer'), '<=', viewer.level))
            .where((eb) => eb('submitterId', '!=', viewer.id).or(eb.not(someoneElseApproves(scope, eb))))
            .where((eb) => eb.not(isInArchivedSpace(eb)))
            .orderBy('createdAt')
            .limit(LIMITS.waitingPerType)
            .execute()
    );
}

export async function countWaitingInSpaces({ db, viewer }, spaceIds) {
    if (!can(viewer, 'view', 'form')) return [];
    return db
        .selectFrom('formSubmissions')
        .select((eb) => ['spaceId', eb.fn.countAll().as('waitingOnStaff')])
        .where('spaceId', 'in', spaceIds)
        .where('status', '=', 'submitted')
        .where('approverLevel', '<=', viewer.level)
        .groupBy('spaceId')
        .execute();
}

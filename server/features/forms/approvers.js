import { levelToApprove } from '@tcb/domain/forms';
import { activeStaff } from '../members/staff.js';

/** The active staff, other than the viewer, who may approve a submission or anything else with its level and space. */
export function otherApprovers({ db, viewer }, submission) {
    const inItsSpace = db.selectFrom('audienceMembers').select('memberId').where('audience', '=', submission.audience);
    return activeStaff(db, viewer.workspaceId)
        .select('id')
        .where('level', '>=', levelToApprove(viewer.permissions, submission))
        .where('id', '!=', viewer.id)
        .$if(Boolean(submission.spaceId), (staff) => staff.where('id', 'in', inItsSpace));
}

export const hasOtherApprover = async (scope, submission) =>
    Boolean(await otherApprovers(scope, submission).limit(1).executeTakeFirst());

/** `otherApprovers` as a condition on the rows of `formSubmissions`, for a viewer who approves them. */
export function someoneElseApproves({ viewer: { id, workspaceId, permissions } }, eb) {
    const isInItsSpace = (member) =>
        member.exists(
            member
                .selectFrom('audienceMembers')
                .select('memberId')
                .whereRef('audienceMembers.audience', '=', 'formSubmissions.audience')
                .whereRef('memberId', '=', 'members.id'),
        );
    return eb.exists(
        eb
            .selectFrom('members')
            .select('members.id')
            .where((member) => member.and({ 'members.workspaceId': workspaceId, active: true, isGuest: false }))
            .where('members.id', '!=', id)
            .where('level', '>=', permissions.form.view)
            .whereRef('level', '>=', 'formSubmissions.approverLevel')
            .where((member) =>
                member('formSubmissions.spaceId', 'is', null).or(
                    member('level', '>=', permissions.extranet.view).and(isInItsSpace(member)),
                ),
            ),
    );
}

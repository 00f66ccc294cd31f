import { addDays } from '@tcb/domain/dates';
import { invalid } from '../../platform/errors.js';
import { randomCode } from '../../platform/randomCode.js';

const USES_OF_A_SHARED_LINK = 25;

export const WAS_DEACTIVATED = 'was deactivated. Restore them in Members instead.';

/** The same time of day, that many days on. */
export const daysAfter = (instant, days) => addDays(instant.slice(0, 10), days) + instant.slice(10);

export async function mailInvite(tx, id) {
    await tx.services.rateLimits.spend('inviteMails', tx.viewer.userId);
    const workspace = await tx.row('workspace', tx.workspaceId);
    const { displayName } = await tx.row('member', tx.viewer.id);
    const { url, code, email, expiresAt, spaceId } = await tx.record('invite', id);
    const place = spaceId ? `${(await tx.row('space', spaceId)).name} at ${workspace.name}` : workspace.name;
    const text = [
        `${displayName} invited you to ${place} on Team Collaboration Builder. Open this link to join:`,
        url,
        `It opens in any browser. In the phone app, paste the link or enter the code ${code}. It works until ${expiresAt.slice(0, 10)}.`,
    ].join('\n\n');
    tx.afterCommit(() => tx.services.mailer.send({ to: email, subject: `Join ${place}`, text }));
}

export async function insertInvite(tx, { validDays, ...fields }) {
    await tx.db
        .insertInto('invites')
        .values({
            ...fields,
            workspaceId: tx.workspaceId,
            code: randomCode(12),
            createdBy: tx.viewer.id,
            createdAt: tx.now,
            expiresAt: daysAfter(tx.now, validDays),
        })
        .execute();
    tx.changed('invite', fields.id, (await tx.row('invite', fields.id)).audience);
    if (fields.email) await mailInvite(tx, fields.id);
    return fields.id;
}

const isDeactivated = ({ db, workspaceId }, email) =>
    db
        .selectFrom('users')
        .innerJoin('members', 'members.userId', 'users.id')
        .select('members.id')
        .where((eb) => eb.and({ 'users.email': email, workspaceId, active: false }))
        .where('leftAt', 'is', null)
        .executeTakeFirst();

export async function createInvite(tx, { body }) {
    const { email, maxUses = email ? 1 : USES_OF_A_SHARED_LINK } = body;
    if (email && (await isDeactivated(tx, email))) throw invalid('email', `${email} ${WAS_DEACTIVATED}`);
    return insertInvite(tx, { ...body, maxUses });
}

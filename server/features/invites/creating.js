import { randomCode } from '../../platform/randomCode.js';

const DAY_MS = 86_400_000;
const USES_OF_A_SHARED_LINK = 25;

async function mailInvite(tx, invite) {
    const { name } = await tx.row('workspace', tx.workspaceId);
    const { displayName } = await tx.row('member', tx.viewer.id);
    const { url, code, email, expiresAt } = tx.present('invite', invite);
    const text = [
        `${displayName} invited you to ${name} on Team Collaboration Builder. Open this link to join:`,
        url,
        `In the phone app, paste the link or enter the code ${code}. It works until ${expiresAt.slice(0, 10)}.`,
    ].join('\n\n');
    tx.afterCommit(() => tx.services.mailer.send({ to: email, subject: `Join ${name}`, text }));
}

export async function createInvite(tx, { body: { id, email, level, maxUses, validDays } }) {
    if (email) await tx.services.rateLimits.spend('inviteMails', tx.viewer.userId);
    await tx.db
        .insertInto('invites')
        .values({
            id,
            workspaceId: tx.workspaceId,
            code: randomCode(12),
            email,
            level,
            maxUses: maxUses ?? (email ? 1 : USES_OF_A_SHARED_LINK),
            createdBy: tx.viewer.id,
            createdAt: tx.now,
            expiresAt: new Date(Date.parse(tx.now) + validDays * DAY_MS).toISOString(),
        })
        .execute();
    const invite = await tx.row('invite', id);
    tx.changed('invite', id, invite.audience);
    if (email) await mailInvite(tx, invite);
    return id;
}

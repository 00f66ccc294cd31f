import { LEVELS } from '@tcb/domain/access';
import { forbidden } from '../../platform/errors.js';

// With SIGN_UPS=invite. The first account and the first workspace are always let through.

const exists = async (query) => Boolean(await query.select('id').limit(1).executeTakeFirst());

export const needsInviteToSignUp = async (config, db) => config.needsInvite && exists(db.selectFrom('users'));

export async function demandInviteToSignUp({ db, now, services }, code = '') {
    if (!(await needsInviteToSignUp(services.config, db))) return;
    const open = db
        .selectFrom('invites')
        .where('code', '=', code)
        .where('revokedAt', 'is', null)
        .where('expiresAt', '>', now)
        .whereRef('uses', '<', 'maxUses');
    if (!(await exists(open)))
        throw forbidden('This server admits people by invite only. Open your invite link to sign up.');
}

/** Otherwise any guest could start a workspace and invite whoever they liked. */
export async function demandRightToFound({ db, services }, userId) {
    if (!services.config.needsInvite || !(await exists(db.selectFrom('workspaces')))) return;
    const asAdmin = db
        .selectFrom('members')
        .where((eb) => eb.and({ userId, active: true, isGuest: false, level: LEVELS.admin }));
    if (!(await exists(asAdmin))) throw forbidden('On this server only an admin may start another workspace');
}

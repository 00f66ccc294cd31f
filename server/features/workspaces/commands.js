import { randomUUID } from 'node:crypto';
import { DEFAULT_PERMISSIONS, LEVELS } from '@tcb/domain/access';
import { once } from '../../platform/writing/once.js';
import { demandRightToFound } from '../auth/gate.js';
import { addMember, findMemberOfUser } from '../members/commands.js';
import { addStartingSets } from '../status/startingSets.js';

export async function createWorkspace(services, { caller: { userId }, body }) {
    const { id = randomUUID(), name, timeZone } = body;
    const { result } = await services.write(id, async (tx) => {
        await once(tx, { key: id, actorId: userId, action: 'POST /workspaces' }, async () => {
            await demandRightToFound(tx, userId);
            const ownerId = randomUUID();
            await tx.db
                .insertInto('workspaces')
                .values({ id, name, timeZone, ownerId, permissions: DEFAULT_PERMISSIONS, createdAt: tx.now })
                .execute();
            await addMember(tx, { id: ownerId, userId, level: LEVELS.admin });
            await addStartingSets(tx);
            return id;
        });
        await tx.actAs((await findMemberOfUser(tx, userId)).id);
        return tx.record('workspace', id);
    });
    return result;
}

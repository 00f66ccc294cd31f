import { formatCode } from '@tcb/domain/codes';
import { email as emailSchema } from '@tcb/domain/schemas/fields';
import { issueCode } from '../features/auth/codes.js';
import { findUserByEmail } from '../features/auth/users.js';
import { withServices } from './withServices.js';

export const signInCodeCommand = (email) =>
    withServices(async (services) => {
        const user = await findUserByEmail(services.db, emailSchema.safeParse(email).data ?? email);
        if (!user) throw new Error(`No account has the address ${email}`);
        const { code } = await issueCode(services, user.id, 'operator');
        console.log(`${formatCode(code)} (works once, for 10 minutes)`);
    });

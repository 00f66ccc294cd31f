import { formatCode } from '@tcb/domain/codes';
import { randomCode } from '../../platform/randomCode.js';
import { isSameSecret } from '../../platform/tokens.js';
import { ACCOUNTS } from '../../platform/writing/writer.js';

const LIFETIME_MS = 10 * 60 * 1000;
const TRIES = 5;

/** Each source has its own slot, so a stranger who asks for a mailed code cannot void another. */
export const SIGN_IN_SOURCES = ['mail', 'device', 'operator'];
export const ADDRESS_PROOF = 'addressProof';

export async function issueCode({ write, tokens }, userId, source) {
    const code = randomCode(8);
    const expiresAt = new Date(Date.now() + LIFETIME_MS).toISOString();
    const values = { digest: tokens.digest(code), triesLeft: TRIES, expiresAt };
    await write(ACCOUNTS, (tx) =>
        tx.db
            .insertInto('codes')
            .values({ userId, source, ...values })
            .onConflict((conflict) => conflict.columns(['userId', 'source']).doUpdateSet(values))
            .execute(),
    );
    return { code, expiresAt };
}

/** Returns the source of the code that matched, or null. It never throws, because a wrong try must commit. */
export async function spendCode(tx, userId, sources, code) {
    const tried = await tx.db
        .updateTable('codes')
        .set((eb) => ({ triesLeft: eb('triesLeft', '-', 1) }))
        .where('userId', '=', userId)
        .where('source', 'in', sources)
        .where('triesLeft', '>', 0)
        .where('expiresAt', '>', tx.now)
        .returning(['source', 'digest'])
        .execute();
    const digest = tx.services.tokens.digest(code);
    const match = tried.find((each) => isSameSecret(each.digest, digest));
    if (!match) return null;
    await dropCodes(tx, userId, [match.source]);
    return match.source;
}

export const dropCodes = (tx, userId, sources = [...SIGN_IN_SOURCES, ADDRESS_PROOF]) =>
    tx.db.deleteFrom('codes').where('userId', '=', userId).where('source', 'in', sources).execute();

export const codeMail = (to, purpose, code) => ({
    to,
    subject: `Your code to ${purpose}`,
    text: [
        `Enter this code in Team Collaboration Builder to ${purpose}:`,
        formatCode(code),
        'It works once, for 10 minutes. If you did not ask for it, ignore this mail.',
    ].join('\n\n'),
});

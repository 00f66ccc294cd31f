import { hash, verify } from '@node-rs/argon2';

export const findUserByEmail = (db, email) =>
    db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export const findUser = (db, id) => db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

export const updateUser = (tx, id, values) => tx.db.updateTable('users').set(values).where('id', '=', id).execute();

export const presentUser = (user) => ({
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    emailProved: user.emailProvedAt !== null,
    hasPassword: user.passwordHash !== null,
});

/** Argon2id at the library's defaults, which are OWASP's. */
export const hashPassword = (password) => hash(password);

export async function isPasswordOf(user, password) {
    if (user?.passwordHash) return verify(user.passwordHash, password);
    // Take as long as a real check, so that the delay does not tell which addresses have accounts.
    await hash(password);
    return false;
}

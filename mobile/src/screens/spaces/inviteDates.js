/** A link also stops working after the last day of the access that it gives. */
export const linkEndOf = ({ expiresAt, accessEndsOn }) =>
    accessEndsOn && accessEndsOn < expiresAt.slice(0, 10) ? accessEndsOn : expiresAt;

export const hasExpired = ({ expiresAt, accessEndsOn }, today) =>
    expiresAt <= new Date().toISOString() || Boolean(accessEndsOn && accessEndsOn < today);

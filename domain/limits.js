export const MEGABYTE = 1024 * 1024;

export const LIMITS = {
    nameLength: 200,
    messageLength: 10_000,
    bodyLength: 50_000,
    passwordLength: { min: 8, max: 200 },
    attachments: 20,
    membersAtOnce: 5_000,
    inviteUses: 10_000,
    jsonBytes: MEGABYTE,
    pageSize: { usual: 50, max: 200 },
    waitingPerType: 50,
};

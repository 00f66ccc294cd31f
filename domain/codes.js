/** No 0, O, 1, I or L, which people confuse when they read a code aloud or copy it. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const normalizeCode = (typed) =>
    typed
        .normalize('NFKC')
        .replace(/[\s\-\u2010-\u2015\u2212]/g, '')
        .toUpperCase();

export const formatCode = (code) => code.match(/.{1,4}/g).join('-');

export const inviteUrl = (serverUrl, code) => `${serverUrl}/join/${code}`;

/** Finds an invite link in pasted text. */
export function parseInviteUrl(text) {
    const match = text.match(/(https?:\/\/[^\s/]+)\/join\/([a-z0-9-]+)/i);
    return match && { serverUrl: match[1], code: match[2] };
}

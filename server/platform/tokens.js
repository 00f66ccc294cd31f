import { createHmac, timingSafeEqual } from 'node:crypto';
import { createSigner, createVerifier } from 'fast-jwt';
import { notSignedIn } from './errors.js';

export function isSameSecret(a, b) {
    const [left, right] = [Buffer.from(a), Buffer.from(b)];
    return left.length === right.length && timingSafeEqual(left, right);
}

/** Every token names its device, and works only while that device's row exists. */
export function createTokens(secret, { accessTokenSeconds }) {
    function tokenKind(aud, options) {
        const sign = createSigner({ key: secret, aud, ...options });
        const verify = createVerifier({ key: secret, algorithms: ['HS256'], allowedAud: aud, cache: 2000 });
        return {
            issue: ({ id, userId, generation }) => sign({ sub: userId, device: id, generation }),
            read(token) {
                try {
                    const { sub, device, generation } = verify(token);
                    return { userId: sub, deviceId: device, generation };
                } catch {
                    throw notSignedIn();
                }
            },
        };
    }

    return {
        access: tokenKind('api', { expiresIn: accessTokenSeconds * 1000 }),
        refresh: tokenKind('refresh', { noTimestamp: true }),
        download: tokenKind('download', { noTimestamp: true }),
        /** For short codes, whose plain hash could be guessed from a backup. */
        digest: (text) => createHmac('sha256', secret).update(`code:${text}`).digest('hex'),
    };
}

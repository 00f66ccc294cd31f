import { jwtDecode } from 'jwt-decode';
import { accountApi } from '../api/account';
import { ApiError } from '../api/ApiError';
import { send } from '../api/http';
import { refreshToken } from '../device/refreshToken';

const EARLY_RENEWAL_MS = 30_000;

/** Holds one sign-in's access token, and shares each refresh between the calls that wait for it. */
export function createAccessToken(userId, onRefused) {
    let current = null;
    let renewal = null;
    let isEnded = false;

    async function accept(tokens) {
        const { sub, iat, exp } = jwtDecode(tokens.accessToken);
        // A browser's cookie can have come to belong to someone else, who must not send this account's work.
        if (isEnded || sub !== userId) throw new ApiError({ status: 401, code: 'not_signed_in' });
        await refreshToken.save(tokens.refreshToken);
        // By its lifetime rather than its expiry, because the device's clock may be wrong.
        current = { token: tokens.accessToken, renewAt: Date.now() + (exp - iat) * 1000 - EARLY_RENEWAL_MS };
        return current.token;
    }

    async function refresh() {
        try {
            return await accept((await send(accountApi.refresh(await refreshToken.read()))).data);
        } catch (error) {
            if (!isEnded && (error.status === 401 || error.status === 400)) onRefused();
            throw error;
        } finally {
            renewal = null;
        }
    }

    function get() {
        if (current && Date.now() < current.renewAt) return Promise.resolve(current.token);
        return (renewal ??= refresh());
    }

    return {
        accept,
        get,
        renew(rejectedToken) {
            if (current?.token === rejectedToken) current = null;
            return get();
        },
        end() {
            isEnded = true;
        },
    };
}

export const userIdOf = (tokens) => jwtDecode(tokens.accessToken).sub;

import { forbidden } from '../errors.js';

export const DOWNLOAD_COOKIE = 'tcb_download';
const REFRESH_COOKIE = 'tcb_refresh';

const PATHS = { [REFRESH_COOKIE]: '/api/auth', [DOWNLOAD_COOKIE]: '/api' };
const LONGEST_COOKIE_LIFE = 400 * 24 * 60 * 60;

/** The web app sends `X-Session: cookie`, so that its lasting tokens stay out of reach of scripts. */
export function wantsCookies({ headers }, { publicUrl }) {
    if (headers['x-session'] !== 'cookie') return false;
    const isOurs = [publicUrl, `http://${headers.host}`, `https://${headers.host}`].includes(headers.origin);
    if (!isOurs) throw forbidden('Cookies work only from the web app itself');
    return true;
}

export const readRefreshCookie = (request) => request.cookies[REFRESH_COOKIE];

export function setSessionCookies(reply, { publicUrl }, { refreshToken, downloadToken }) {
    const options = { httpOnly: true, sameSite: 'strict', secure: publicUrl.startsWith('https:') };
    for (const [name, value] of Object.entries({ [REFRESH_COOKIE]: refreshToken, [DOWNLOAD_COOKIE]: downloadToken })) {
        reply.setCookie(name, value, { ...options, path: PATHS[name], maxAge: LONGEST_COOKIE_LIFE });
    }
}

export function clearSessionCookies(reply) {
    for (const [name, path] of Object.entries(PATHS)) reply.clearCookie(name, { path });
}

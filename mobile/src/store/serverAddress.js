import { parseInviteUrl } from '@tcb/domain/codes';
import { accountApi } from '../api/account';
import { ApiError } from '../api/ApiError';
import { send } from '../api/http';
import { refreshToken } from '../device/refreshToken';
import { updateSession } from './session';

/** People type `Team.Acme.com`, or paste any address of the web app. Without a scheme it is https. */
function originOf(typed) {
    const [, scheme = 'https://', host] = typed
        .normalize('NFKC')
        .trim()
        .match(/^(https?:\/\/)?([^/?#]*)/i);
    return `${scheme}${host}`.toLowerCase();
}

/** Takes an address or an invite link, and keeps it only if our server answers there. */
export async function chooseServer(typed) {
    const invite = parseInviteUrl(typed);
    const serverUrl = originOf(invite?.serverUrl ?? typed);
    const health = await send(accountApi.checkServer(serverUrl)).catch(() => null);
    if (health?.data?.product !== 'team-collaboration-builder') {
        throw new ApiError({ code: serverUrl.startsWith('http:') ? 'no_server_on_http' : 'no_server' });
    }
    await updateSession({ serverUrl, startPath: invite && `/join/${invite.code}` });
}

/** Forgets the token too, so that one server's token is never sent to another. */
export async function forgetServer() {
    await refreshToken.forget();
    await updateSession({ serverUrl: null, owesSignOut: false, wasSignedOut: false, startPath: null });
}

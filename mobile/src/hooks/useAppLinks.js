import { useLinkTo } from '@react-navigation/native';
import { openInBrowser } from '../device/links';
import { useSession } from '../store/session';
import { showError } from '../utils/feedback';

/** The web address of a screen, for handing to someone else. */
export const urlOfPath = (path) => useSession.getState().serverUrl + path;

/** The screen's address within a link to this server, or null for a link that leads elsewhere. */
export const pathOfUrl = (url) => (url.startsWith(urlOfPath('/')) ? url.slice(urlOfPath('').length) : null);

/** Returns a function that opens a path here, or in the browser if this member has no such screen. */
export function useOpenPath() {
    const linkTo = useLinkTo();
    return (path) => {
        try {
            linkTo(path);
        } catch {
            openInBrowser(urlOfPath(path)).catch(showError);
        }
    };
}

import { useEffect } from 'react';
import { create } from 'zustand';
import { ApiError } from '../api/ApiError';
import { Awaiting } from '../components/Awaiting';
import { useSession } from '../store/session';
import { backoffMs } from '../utils/backoff';
import { WorkspaceStack } from './WorkspaceStack';

const useDownload = create(() => ({ layout: null, failures: 0 }));

const download = () =>
    import('./features/staff').then(
        ({ staffLayout }) => useDownload.setState({ layout: staffLayout }),
        () => useDownload.setState(({ failures }) => ({ failures: failures + 1 })),
    );

// It starts while the cache is read, and so is also at hand for an offline switch to another workspace.
useSession.subscribe(({ account }, before) => {
    if (account !== before.account && account?.workspaces.some(({ isGuest }) => !isGuest)) download();
});

/** A page from before an upgrade asks for a script that the server no longer has, so it has to start again. */
async function reloadIfOutdated() {
    const page = await fetch('/');
    const ownScript = document.querySelector('script[src]').getAttribute('src');
    if (!page.ok || (await page.text()).includes(ownScript)) return;
    window.location.replace(useSession.getState().startPath ?? '/');
}

/** The staff's screens are one script of their own, which guests never fetch. Once it is here, every screen is. */
export function StaffStack({ workspace }) {
    const { layout, failures } = useDownload();

    useEffect(() => {
        if (layout || failures === 0) return;
        reloadIfOutdated().catch(() => {});
        const retry = setTimeout(download, backoffMs(failures));
        return () => clearTimeout(retry);
    }, [layout, failures]);

    if (layout) return <WorkspaceStack workspace={workspace} layout={layout} />;
    return <Awaiting query={{ error: failures > 0 && new ApiError(), reload: download }} />;
}

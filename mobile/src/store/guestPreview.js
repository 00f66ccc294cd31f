import { create } from 'zustand';
import { forgetDownloads } from '../device/downloads';
import { useSession } from './session';
import { openPreview } from './workspace/preview';

/** While staff view a space as a guest: `{ workspace, spaceId, guestName }`. It takes the place of their own. */
export const useGuestPreview = create(() => ({ preview: null }));

function dropPreview() {
    const { preview } = useGuestPreview.getState();
    if (!preview) return;
    preview.workspace.close();
    // A phone has to put pictures and documents on its disk to show them.
    forgetDownloads().catch(() => {});
    useGuestPreview.setState({ preview: null });
}

const startInSpace = (spaceId) => useSession.setState({ startPath: `/spaces/${spaceId}` });

export function endGuestPreview() {
    const { preview } = useGuestPreview.getState();
    if (!preview) return;
    startInSpace(preview.spaceId);
    dropPreview();
}

export function startGuestPreview(spaceId, { id: guestId, displayName: guestName }) {
    const workspace = openPreview(useSession.getState().workspace, { spaceId, guestId }, endGuestPreview);
    startInSpace(spaceId);
    useGuestPreview.setState({ preview: { workspace, spaceId, guestName } });
}

useSession.subscribe((session, before) => session.workspace !== before.workspace && dropPreview());

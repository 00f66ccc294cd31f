import { ServerScreen } from '../screens/entry/ServerScreen';
import { PreviewFrame } from '../screens/spaces/PreviewFrame';
import { ParkedScreen } from '../screens/system/ParkedScreen';
import { useGuestPreview } from '../store/guestPreview';
import { useSession } from '../store/session';
import { guestLayout, previewLayout } from './features/guests';
import { createLinking } from './linking';
import { NO_WORKSPACE_SCREENS, SIGNED_OUT_SCREENS } from './routes';
import { ScreenStack } from './ScreenStack';
import { StaffStack } from './StaffStack';
import { WorkspaceStack } from './WorkspaceStack';

const signedOutLinking = createLinking(SIGNED_OUT_SCREENS);
const noWorkspaceLinking = createLinking(NO_WORKSPACE_SCREENS);

export function Root() {
    const { isParked, serverUrl, account, workspace } = useSession();
    const { preview } = useGuestPreview();
    if (isParked) return <ParkedScreen />;
    if (!serverUrl) return <ServerScreen />;
    if (!account) return <ScreenStack key="signedOut" screens={SIGNED_OUT_SCREENS} linking={signedOutLinking} />;
    if (account.workspaces.length === 0)
        return <ScreenStack key="noWorkspace" screens={NO_WORKSPACE_SCREENS} linking={noWorkspaceLinking} />;
    if (preview) {
        return (
            <PreviewFrame guestName={preview.guestName}>
                <WorkspaceStack workspace={preview.workspace} layout={previewLayout} />
            </PreviewFrame>
        );
    }
    if (!workspace) return null;
    if (workspace.isGuest)
        return <WorkspaceStack key={workspace.memberId} workspace={workspace} layout={guestLayout} />;
    return <StaffStack key={workspace.memberId} workspace={workspace} />;
}

import { useTranslation } from 'react-i18next';
import { isAdmin } from '@tcb/domain/access';
import { workspacesApi } from '../../api/workspaces';
import { Awaiting } from '../../components/Awaiting';
import { Page } from '../../components/Page';
import { Prompt } from '../../components/Prompt';
import { tones } from '../../constants/theme';
import { useOne } from '../../hooks/useQuery';
import { useViewer } from '../../hooks/useViewer';
import { useWorkspace } from '../../hooks/useWorkspace';

/** A page whose content only an admin gets, even if they are demoted while it is open. */
export function AdminPage({ children, ...props }) {
    const { t } = useTranslation();
    const workspace = useOne(workspacesApi.one(useWorkspace().workspaceId));
    const viewer = useViewer();
    if (viewer && isAdmin(viewer)) return <Page {...props}>{children}</Page>;
    return (
        <Page title={props.title}>
            {viewer ? (
                <Prompt icon="lock" tone={tones.grey} title={t('admin.onlyAdmins')} message={t('admin.askAnAdmin')} />
            ) : (
                <Awaiting query={{ ...workspace, isLoaded: false }} />
            )}
        </Page>
    );
}

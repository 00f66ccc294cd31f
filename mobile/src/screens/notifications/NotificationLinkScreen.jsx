import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { notificationsApi } from '../../api/notifications';
import { Awaiting } from '../../components/Awaiting';
import { Page } from '../../components/Page';
import { useOpenNotification } from '../../hooks/useInbox';
import { useOne } from '../../hooks/useQuery';
import { useWorkspace } from '../../hooks/useWorkspace';
import { chooseWorkspace, useSession } from '../../store/session';

/** Where a link in a mail leads: into the notification's workspace, and on to what it is about. */
export function NotificationLinkScreen({ navigation, route: { params } }) {
    const { t } = useTranslation();
    const { workspaceId } = useWorkspace();
    const isElsewhere = useSession(
        ({ account }) =>
            params.workspaceId !== workspaceId && account?.workspaces.some(({ id }) => id === params.workspaceId),
    );
    const notification = useOne(!isElsewhere && notificationsApi.one(params.id));
    const openNotification = useOpenNotification();
    const isFound = Boolean(notification.record);

    const moveOn = useEffectEvent(() => {
        if (isElsewhere) return chooseWorkspace(params.workspaceId, `/inbox/${params.workspaceId}/${params.id}`);
        navigation.goBack();
        openNotification(notification.record);
    });
    useEffect(() => {
        // Not before the navigator has mounted.
        const timer = (isElsewhere || isFound) && setTimeout(moveOn);
        return () => clearTimeout(timer);
    }, [isElsewhere, isFound]);

    return <Page title={t('notifications.title')}>{!isFound && <Awaiting query={notification} />}</Page>;
}

import { useTranslation } from 'react-i18next';
import { invitesApi } from '../../api/invites';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { InviteHandover } from '../../components/InviteHandover';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import { useWorkspace } from '../../hooks/useWorkspace';

export function InviteDetailsSheet({ invite, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const revoke = useAction(() => perform(invitesApi.revoke(invite.id)).then(onClose), {
        title: t('members.revokeTitle'),
        message: t('members.revokeNote'),
        action: t('members.revoke'),
        isDestructive: true,
    });
    return (
        <Sheet title={t('members.inviteReady')} onClose={onClose}>
            <AppText>{t(invite.email ? 'members.mailedTo' : 'members.handOver', invite)}</AppText>
            <InviteHandover invite={invite} />
            <Button look="danger" title={t('members.revoke')} {...revoke} />
        </Sheet>
    );
}

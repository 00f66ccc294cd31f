import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacesApi } from '../../api/spaces';
import { invitesApi } from '../../api/invites';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChoiceChips } from '../../components/ChoiceChips';
import { InviteHandover } from '../../components/InviteHandover';
import { Sheet } from '../../components/Sheet';
import { space } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useSession } from '../../store/session';
import { showDone } from '../../utils/feedback';
import { hasExpired, linkEndOf } from './inviteDates';

function InviteButtons({ invite, sendsMail, onRevoked }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const resend = useAction(async () => {
        await perform(spacesApi.resendInvite(invite.id));
        showDone(t(sendsMail ? 'spaces.resent' : 'spaces.renewed', invite));
    });
    const revoke = useAction(async () => {
        await perform(invitesApi.revoke(invite.id));
        onRevoked();
    });
    return (
        <View style={styles.buttons}>
            <Button
                look="outline"
                icon="refresh-cw"
                title={t(sendsMail ? 'spaces.resend' : 'spaces.renew')}
                style={styles.button}
                {...resend}
            />
            <Button look="danger" title={t('members.revoke')} style={styles.button} {...revoke} />
        </View>
    );
}

/** The link and QR code of one or more guests' invites. One that is not new can be resent or revoked. */
export function GuestInvitesSheet({ invites, isNew, onClose }) {
    const { t } = useTranslation();
    const sendsMail = useSession((session) => session.account?.sendsMail);
    const [chosenId, setChosenId] = useState(invites[0].id);
    const invite = useRecord('invite', chosenId) ?? invites.find(({ id }) => id === chosenId);
    const isExpired = hasExpired(invite, useToday());
    const about = (isExpired && 'spaces.linkExpired') || (sendsMail ? 'spaces.mailedTo' : 'spaces.handOver');
    return (
        <Sheet title={t('spaces.inviteCount', { count: invites.length })} onClose={onClose}>
            {invites.length > 1 && (
                <ChoiceChips
                    label={t('spaces.guests')}
                    options={invites.map(({ id, email }) => ({ value: id, label: email }))}
                    value={chosenId}
                    onChange={setChosenId}
                />
            )}
            <AppText>{t(about, invite)}</AppText>
            {!isExpired && <InviteHandover invite={{ ...invite, expiresAt: linkEndOf(invite) }} />}
            {!isNew && <InviteButtons invite={invite} sendsMail={sendsMail} onRevoked={onClose} />}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', gap: space.sm },
    button: { flex: 1 },
});

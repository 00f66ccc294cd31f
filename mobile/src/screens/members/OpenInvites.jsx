import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { invitesApi } from '../../api/invites';
import { RowCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { space } from '../../constants/theme';
import { useList } from '../../hooks/useQuery';
import { calendarDate } from '../../utils/dates';
import { InviteDetailsSheet } from './InviteDetailsSheet';

export function OpenInvites() {
    const { t } = useTranslation();
    const invites = useList(invitesApi.list());
    const [shown, setShown] = useState(null);
    const open = invites.items.filter(({ expiresAt }) => expiresAt > new Date().toISOString());
    if (open.length === 0) return null;
    return (
        <View style={styles.invites}>
            <Section title={t('members.openInvites')} onAction={invites.hasMore ? invites.loadMore : undefined}>
                <RowCard>
                    {open.map((invite) => (
                        <Row
                            key={invite.id}
                            icon="link"
                            title={invite.email ?? invite.code}
                            detail={t('members.inviteState', { ...invite, date: calendarDate(invite.expiresAt) })}
                            onPress={() => setShown(invite)}
                        />
                    ))}
                </RowCard>
            </Section>
            {shown && <InviteDetailsSheet invite={shown} onClose={() => setShown(null)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    invites: { paddingHorizontal: space.sm, paddingBottom: space.lg },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { spacesApi } from '../../api/spaces';
import { Avatar } from '../../components/Avatar';
import { RowCard } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { tones } from '../../constants/theme';
import { useList } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useToday';
import { calendarDate } from '../../utils/dates';
import { GuestInvitesSheet } from './GuestInvitesSheet';
import { hasExpired, linkEndOf } from './inviteDates';

/** For admins: who was invited and has not come yet. */
export function InvitedGuests({ spaceId }) {
    const { t } = useTranslation();
    const invites = useList(spacesApi.invites(spaceId));
    const today = useToday();
    const [shown, setShown] = useState(null);
    return (
        <>
            {invites.items.length > 0 && (
                <Section title={t('spaces.invited')} onAction={invites.hasMore ? invites.loadMore : undefined}>
                    <RowCard>
                        {invites.items.map((invite) => (
                            <Row
                                key={invite.id}
                                start={<Avatar icon="mail" tone={tones.grey} />}
                                title={invite.email}
                                detail={t(hasExpired(invite, today) ? 'spaces.linkEnded' : 'spaces.linkWorksUntil', {
                                    date: calendarDate(linkEndOf(invite)),
                                })}
                                end={hasExpired(invite, today) && <Pill label={t('spaces.expired')} tone={tones.red} />}
                                onPress={() => setShown(invite)}
                            />
                        ))}
                    </RowCard>
                </Section>
            )}
            {shown && <GuestInvitesSheet invites={[shown]} onClose={() => setShown(null)} />}
        </>
    );
}

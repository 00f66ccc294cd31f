import { useTranslation } from 'react-i18next';
import { AddButton } from '../../components/AddButton';
import { Caption } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Awaiting } from '../../components/Awaiting';
import { RowCard } from '../../components/Card';
import { Page, PageScroll } from '../../components/Page';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useSheet } from '../../hooks/useSheet';
import { useGuestsOf, useSpace, useStaffOf } from '../../hooks/useSpaces';
import { useCan, useIsAdmin } from '../../hooks/useViewer';
import { GuestRows } from './GuestRows';
import { InvitedGuests } from './InvitedGuests';
import { InviteGuestsSheet } from './InviteGuestsSheet';
import { SpaceSheet } from './SpaceSheet';

function People({ space }) {
    const { t } = useTranslation();
    const guests = useGuestsOf(space);
    const staff = useStaffOf(space);
    const isAdmin = useIsAdmin();
    const canEdit = useCan('edit', 'extranet');
    const canInvite = isAdmin && !space.archived;
    const { sheet, show } = useSheet({ space });
    return (
        <>
            <PageScroll hasAddButton={canInvite}>
                <Section title={t('spaces.guests')}>
                    {guests.length > 0 ? (
                        <GuestRows spaceId={space.id} guests={guests} />
                    ) : (
                        <Caption>{t(isAdmin ? 'spaces.noGuests' : 'spaces.noGuestsAskAdmin')}</Caption>
                    )}
                </Section>
                {isAdmin && <InvitedGuests spaceId={space.id} />}
                <Section
                    title={t('spaces.staff')}
                    action={t('spaces.changeStaff')}
                    onAction={canEdit ? () => show(SpaceSheet) : undefined}
                >
                    <RowCard>
                        {staff.map(({ id, displayName, email }) => (
                            <Row key={id} start={<Avatar name={displayName} />} title={displayName} detail={email} />
                        ))}
                    </RowCard>
                </Section>
            </PageScroll>
            {canInvite && (
                <AddButton icon="user-plus" label={t('spaces.invite')} onPress={() => show(InviteGuestsSheet)} />
            )}
            {sheet}
        </>
    );
}

export function SpacePeopleScreen({ route }) {
    const { t } = useTranslation();
    const query = useSpace(route.params.id);
    return (
        <Page title={t('spaces.people')} subtitle={query.record?.name}>
            {query.record ? <People space={query.record} /> : <Awaiting query={query} />}
        </Page>
    );
}

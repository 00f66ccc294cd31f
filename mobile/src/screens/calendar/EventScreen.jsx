import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { mayChangeEvent } from '@tcb/domain/calendar';
import { eventsApi } from '../../api/events';
import { groupsApi } from '../../api/groups';
import { projectsApi } from '../../api/projects';
import { AppText, Caption } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Awaiting } from '../../components/Awaiting';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { Page, PageScroll } from '../../components/Page';
import { RoundButton } from '../../components/RoundButton';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { space } from '../../constants/theme';
import { openInBrowser } from '../../device/links';
import { useAction } from '../../hooks/useAction';
import { useSeenGroup } from '../../hooks/useInbox';
import { useActiveMembers, useMemberName } from '../../hooks/useMembers';
import { useList, useOne } from '../../hooks/useQuery';
import { useViewer } from '../../hooks/useViewer';
import { useWorkspace } from '../../hooks/useWorkspace';
import { whenOf } from '../../utils/calendar';
import { VISIBILITY_ICONS } from './EventRow';
import { EventSheet } from './EventSheet';

/** The group or project that the event belongs to. */
function useScope({ visibility, scopeId }) {
    const { record: project } = useOne(visibility === 'project' && projectsApi.one(scopeId));
    const { items: groups } = useList(visibility === 'group' && groupsApi.all());
    return project ?? groups.find(({ id }) => id === scopeId);
}

const Fact = ({ icon, children }) => (
    <View style={styles.fact}>
        <Glyph name={icon} size={18} />
        <AppText selectable style={styles.factText}>
            {children}
        </AppText>
    </View>
);

function Attendees({ ids }) {
    const { t } = useTranslation();
    const attendees = useActiveMembers(ids);
    if (attendees.length === 0) return null;
    return (
        <Section title={`${t('calendar.attendees')} (${attendees.length})`}>
            <RowCard>
                {attendees.map(({ id, displayName }) => (
                    <Row key={id} start={<Avatar name={displayName} size={36} />} title={displayName} />
                ))}
            </RowCard>
        </Section>
    );
}

function EventPage({ event, onDeleted }) {
    const { t } = useTranslation();
    const { perform, memberId } = useWorkspace();
    useSeenGroup(`event:${event.id}`);
    const viewer = useViewer();
    const scope = useScope(event);
    const organiser = useMemberName(event.createdBy);
    const [isEditing, setIsEditing] = useState(false);
    const may = (right) => Boolean(viewer) && !scope?.archived && mayChangeEvent(viewer, right, event);

    const join = useAction(() => openInBrowser(event.meetingUrl));
    const remove = useAction(() => perform(eventsApi.remove(event.id)).then(onDeleted), {
        title: t('calendar.deleteTitle', event),
        message: event.attendeeIds.some((id) => id !== memberId) && t('calendar.deleteUntold'),
        action: t('common.delete'),
        isDestructive: true,
    });

    return (
        <Page
            title={t('calendar.event')}
            actions={
                may('edit') && (
                    <RoundButton icon="edit-2" label={t('calendar.edit')} onPress={() => setIsEditing(true)} />
                )
            }
        >
            <PageScroll>
                <Card>
                    <AppText variant="heading" role="heading" aria-level={2} selectable>
                        {event.title}
                    </AppText>
                    <Fact icon="clock">{whenOf(event)}</Fact>
                    <Fact icon={event.scopeId ? VISIBILITY_ICONS[event.visibility] : 'eye'}>
                        {scope?.name ??
                            t(event.scopeId ? `calendar.visibility.${event.visibility}` : 'calendar.allStaff')}
                    </Fact>
                    {Boolean(event.meetingUrl) && (
                        <>
                            <Fact icon="link">{event.meetingUrl}</Fact>
                            <Button icon="video" title={t('calendar.join')} {...join} />
                        </>
                    )}
                    <Caption>
                        {t(event.editedAt ? 'calendar.madeByEdited' : 'calendar.madeBy', { name: organiser })}
                    </Caption>
                </Card>
                <Attendees ids={event.attendeeIds} />
                {may('delete') && <Button look="danger" icon="trash-2" title={t('calendar.delete')} {...remove} />}
            </PageScroll>
            {isEditing && <EventSheet event={event} onClose={() => setIsEditing(false)} />}
        </Page>
    );
}

export function EventScreen({ navigation, route: { params } }) {
    const { t } = useTranslation();
    const event = useOne(eventsApi.one(params.id));
    if (event.record) return <EventPage event={event.record} onDeleted={navigation.goBack} />;
    return (
        <Page title={t('calendar.event')}>
            <Awaiting query={event} />
        </Page>
    );
}

const styles = StyleSheet.create({
    fact: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    factText: { flex: 1, minWidth: 0 },
});

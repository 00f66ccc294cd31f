import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { mayTakeTopic } from '@tcb/domain/topics';
import { editsApi } from '../../api/edits';
import { Button } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { space, tones } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { usePerson } from '../../hooks/usePerson';
import { useStatusOf } from '../../hooks/useStatus';
import { useViewer } from '../../hooks/useViewer';
import { useWorkspace } from '../../hooks/useWorkspace';
import { DuePill } from './DuePill';

const PersonPill = ({ icon, label, hasLeft }) => (
    <Pill icon={hasLeft ? 'user-x' : icon} tone={hasLeft ? tones.amber : tones.grey} label={label} />
);

/** Whom a topic is for, who has it and when it is due. Staff can take a request that nobody has. */
export function TopicFacts({ topic, container }) {
    const { t } = useTranslation();
    const { outbox } = useWorkspace();
    const viewer = useViewer();
    const owner = usePerson(topic.ownerId, container);
    const requester = usePerson(topic.requesterId === topic.authorId ? null : topic.requesterId, container);
    const isOpen = !useStatusOf(topic).button?.isDone && container?.archived === false;
    const take = useAction(() => outbox.add(editsApi.edit('topic', topic, { ownerId: viewer.id })));
    return (
        <>
            {Boolean(topic.isPinned || requester.name || owner.name || topic.dueDate) && (
                <View style={styles.pills}>
                    {topic.isPinned && <Pill icon="bookmark" label={t('topics.pinned')} />}
                    {Boolean(requester.name) && (
                        <PersonPill icon="message-circle" label={t('topics.requestedBy', requester)} {...requester} />
                    )}
                    {Boolean(owner.name) && <PersonPill icon="user" label={t('topics.ownedBy', owner)} {...owner} />}
                    <DuePill topic={topic} />
                </View>
            )}
            {isOpen && mayTakeTopic(viewer, topic, Boolean(topic.ownerId) && !owner.hasLeft) && (
                <Button look="tinted" icon="user-check" title={t('topics.take')} style={styles.take} {...take} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    pills: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
    take: { alignSelf: 'flex-start', marginBottom: space.xs },
});

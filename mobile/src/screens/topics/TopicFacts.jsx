import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { mayPlanTopic, mayTakeTopic } from '@tcb/domain/topics';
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
import { TopicPlanSheet } from './TopicPlanSheet';

const PersonPill = ({ icon, label, hasLeft }) => (
    <Pill icon={hasLeft ? 'user-x' : icon} tone={hasLeft ? tones.amber : tones.grey} label={label} />
);

/** Whom a topic is for, who has it and when it is due. While nobody has it, it offers to find an owner. */
export function TopicFacts({ topic, container, show }) {
    const { t } = useTranslation();
    const { outbox } = useWorkspace();
    const viewer = useViewer();
    const owner = usePerson(topic.ownerId, container);
    const requester = usePerson(topic.requesterId === topic.authorId ? null : topic.requesterId, container);
    const { button } = useStatusOf(topic);
    const isOpen = !button?.isDone && container?.archived === false;
    const hasOwner = Boolean(topic.ownerId) && !owner.hasLeft;
    const mayTake = isOpen && mayTakeTopic(viewer, topic, hasOwner);
    const mayAssign = isOpen && !mayTake && !hasOwner && button?.turn === 'owner' && mayPlanTopic(viewer, topic);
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
            {mayAssign && (
                <Button
                    look="tinted"
                    icon="user-plus"
                    title={t('topics.chooseOwner')}
                    style={styles.take}
                    onPress={() => show(TopicPlanSheet)}
                />
            )}
            {mayTake && (
                <Button look="tinted" icon="user-check" title={t('topics.take')} style={styles.take} {...take} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    pills: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
    take: { alignSelf: 'flex-start', marginBottom: space.xs },
});

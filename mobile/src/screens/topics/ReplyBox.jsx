import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isSharedTopic } from '@tcb/domain/topics';
import { commentsApi } from '../../api/comments';
import { Composer } from '../../components/Composer';
import { Pill } from '../../components/Pill';
import { ReadOnlyNote } from '../../components/ReadOnlyNote';
import { Tappable } from '../../components/Tappable';
import { radii, sizes, space, tones } from '../../constants/theme';
import { newId } from '../../device/ids';
import { useContainerPeople } from '../../hooks/useTopics';
import { useViewer } from '../../hooks/useViewer';
import { useWorkspace, useWorkspaceState } from '../../hooks/useWorkspace';

const KINDS = [
    { internal: false, label: 'topics.sharedReply', icon: 'globe', tone: tones.violet },
    { internal: true, label: 'topics.internalNote', icon: 'lock', tone: tones.internal },
];

function KindChoice({ internal, onChange }) {
    const { t } = useTranslation();
    return (
        <View role="radiogroup" aria-label={t('topics.whoSeesReply')} style={styles.kinds}>
            {KINDS.map(({ label, icon, tone, ...kind }) => {
                const isOn = kind.internal === internal;
                return (
                    <Tappable
                        key={label}
                        role="radio"
                        aria-checked={isOn}
                        onPress={() => onChange(kind.internal)}
                        style={styles.kind}
                    >
                        <Pill
                            label={t(label)}
                            icon={icon}
                            tone={isOn ? tone : tones.grey}
                            style={[styles.pill, isOn && { borderColor: tone.ink }, kind.internal && styles.dashed]}
                        />
                    </Tappable>
                );
            })}
        </View>
    );
}

export function ReplyBox({ topic, container }) {
    const { t } = useTranslation();
    const { outbox, drafts } = useWorkspace();
    const { people, staff } = useContainerPeople(container);
    const hasChoice = !useViewer().isGuest && isSharedTopic(topic);
    // Kept with the draft, so that a half-written note never comes back as a shared reply.
    const kindId = `${topic.id}:internal`;
    const internal = useWorkspaceState((state) => Boolean(state.drafts[kindId])) && hasChoice;

    if (topic.deletedAt) return null;
    if (container?.archived) return <ReadOnlyNote text={t('topics.archived', { name: container.name })} />;

    function placeholder() {
        if (internal) return t('topics.noteToStaff');
        return hasChoice && container ? t('topics.replyTo', { name: container.name }) : t('topics.comment');
    }
    return (
        <View style={styles.column}>
            <Composer
                draftId={topic.id}
                placeholder={placeholder()}
                people={internal ? staff : people}
                above={hasChoice && <KindChoice internal={internal} onChange={(next) => drafts.set(kindId, next)} />}
                onSend={({ text, attachments }) =>
                    outbox.add(commentsApi.add(newId(), topic.id, { body: text, internal, attachments }))
                }
            />
        </View>
    );
}

const styles = StyleSheet.create({
    column: { flexShrink: 1, width: '100%', maxWidth: sizes.content, alignSelf: 'center' },
    kinds: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginVertical: -space.sm },
    kind: { minHeight: sizes.touch, justifyContent: 'center' },
    pill: { borderWidth: 1, borderColor: 'transparent', borderRadius: radii.round },
    dashed: { borderStyle: 'dashed' },
});

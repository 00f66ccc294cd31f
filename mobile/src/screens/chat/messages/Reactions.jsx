import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { messagesApi } from '../../../api/messages';
import { Pill } from '../../../components/Pill';
import { Tappable } from '../../../components/Tappable';
import { sizes, space, tones } from '../../../constants/theme';
import { useQueue } from '../../../hooks/useQueue';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { useConversation } from './ConversationContext';

/** A tap adds or takes back mine. A long press shows who reacted. */
export function Reactions({ message, isMine }) {
    const { t } = useTranslation();
    const { memberId } = useWorkspace();
    const { show, isClosed } = useConversation();
    const queue = useQueue();
    const showWho = () => show('reactions', message);
    return (
        <View style={[styles.reactions, isMine && styles.mine]}>
            {message.reactions.map(({ emoji, memberIds }) => {
                const isOn = memberIds.includes(memberId);
                return (
                    <Tappable
                        key={emoji}
                        role="checkbox"
                        aria-checked={isOn}
                        label={t('chat.reactionCount', { emoji, count: memberIds.length })}
                        onPress={isClosed ? showWho : () => queue(messagesApi.react(message.id, emoji, !isOn))}
                        onLongPress={showWho}
                        style={styles.target}
                    >
                        <Pill label={`${emoji} ${memberIds.length}`} tone={isOn ? tones.blue : tones.grey} />
                    </Tappable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    reactions: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
    mine: { justifyContent: 'flex-end' },
    target: { height: sizes.touch, justifyContent: 'center', marginVertical: -space.xs - space.xxs },
});

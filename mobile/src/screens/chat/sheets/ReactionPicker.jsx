import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { messagesApi } from '../../../api/messages';
import { AppText } from '../../../components/AppText';
import { RoundButton } from '../../../components/RoundButton';
import { Tappable } from '../../../components/Tappable';
import { radii, sizes, space, tones } from '../../../constants/theme';
import { useQueue } from '../../../hooks/useQueue';
import { useWorkspace } from '../../../hooks/useWorkspace';

const USUAL = ['👍', '✅', '👀', '❤️', '😂'];
const MORE = [
    '🙏',
    '👏',
    '🎉',
    '🔥',
    '💯',
    '👌',
    '💪',
    '🤔',
    '😮',
    '😢',
    '👎',
    '❌',
    '⚠️',
    '❓',
    '⏳',
    '🚧',
    '📌',
    '☕',
    '🙇',
];

export function ReactionPicker({ message, onPicked }) {
    const { t } = useTranslation();
    const { memberId } = useWorkspace();
    const queue = useQueue();
    const [showsMore, setShowsMore] = useState(false);
    return (
        <View style={styles.picker}>
            {(showsMore ? [...USUAL, ...MORE] : USUAL).map((emoji) => {
                const isOn = Boolean(
                    message.reactions?.find((each) => each.emoji === emoji)?.memberIds.includes(memberId),
                );
                function pick() {
                    queue(messagesApi.react(message.id, emoji, !isOn));
                    onPicked();
                }
                return (
                    <Tappable key={emoji} label={emoji} onPress={pick} style={[styles.emoji, isOn && styles.on]}>
                        <AppText variant="figure">{emoji}</AppText>
                    </Tappable>
                );
            })}
            {!showsMore && (
                <RoundButton
                    look="quiet"
                    icon="plus"
                    label={t('chat.moreReactions')}
                    onPress={() => setShowsMore(true)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    picker: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    emoji: {
        width: sizes.touch,
        height: sizes.touch,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.round,
        backgroundColor: tones.grey.ground,
    },
    on: { backgroundColor: tones.blue.ground },
});

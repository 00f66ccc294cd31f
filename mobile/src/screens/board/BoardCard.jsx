import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { isStuck, refuseChoice } from '@tcb/domain/status';
import { isSharedTopic } from '@tcb/domain/topics';
import { AppText, Caption } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { StatusPill } from '../../components/status/StatusPill';
import { useStatusPress } from '../../components/status/useStatusPress';
import { Tappable } from '../../components/Tappable';
import { colors, radii, sizes, space, tones } from '../../constants/theme';
import { feelTap } from '../../device/haptics';
import { useOpenScreen } from '../../hooks/useLayout';
import { useMemberName } from '../../hooks/useMembers';
import { useMinute } from '../../hooks/useMinute';
import { useContainer } from '../../hooks/useTopics';
import { showError } from '../../utils/feedback';
import { timeInStatus } from '../../utils/statusWords';
import { headingOf } from '../topics/wording';

function Grip({ title, context, choices, press, drag }) {
    const { id, statusId } = context.item;
    useEffect(() => () => drag.end(id), [drag, id]);

    function drop(event, isReleased) {
        const button = isReleased && drag.buttonAt(event);
        if (!button || button.id === statusId) return;
        const refusal = refuseChoice(context, button.id);
        if (refusal) showError({ status: 403, ...refusal });
        else press(button);
    }
    const gesture = Gesture.Pan()
        .runOnJS(true)
        .withTestId(`card ${id}`)
        .minDistance(space.xxs)
        .onStart((event) => {
            feelTap();
            drag.start({ id, title, openIds: [statusId, ...choices.map((button) => button.id)] }, event);
        })
        .onUpdate(drag.move)
        .onEnd(drop)
        .onFinalize(() => drag.end(id));
    return (
        <GestureDetector gesture={gesture}>
            <View testID="grip" aria-hidden collapsable={false} style={styles.corner}>
                <Glyph name="move" size={16} color={colors.muted} />
            </View>
        </GestureDetector>
    );
}

/** A topic on the board. It moves by its pill or, given `drag`, its grip; with `onSelect`, a tap selects it instead of opening it. */
export const BoardCard = memo(function BoardCard({ topic, showsContainer, drag, isSelected, onSelect }) {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const now = useMinute();
    const owner = useMemberName(topic.ownerId);
    const { button, context, choices, press, sheet } = useStatusPress('topic', topic);
    const container = useContainer(topic);
    const isStill = Boolean(onSelect) || container?.archived;
    const title = headingOf(topic);
    const stuck = isStuck(topic, button, now);
    const time = timeInStatus(topic, now);
    const isShared = isSharedTopic(topic);
    return (
        <Card testID="board-card" isSelected={isSelected} style={[styles.card, stuck && styles.stuck]}>
            <Tappable
                role={onSelect ? 'checkbox' : 'button'}
                aria-checked={onSelect ? isSelected : undefined}
                label={[title, owner, stuck ? t('status.stuckFor', { time }) : time].filter(Boolean).join(', ')}
                onPress={() => (onSelect ? onSelect([topic.id], !isSelected) : openScreen('Topic', { id: topic.id }))}
                style={styles.words}
            >
                <AppText variant="item" numberOfLines={2} style={styles.title}>
                    {title}
                </AppText>
                {showsContainer && (
                    <View style={styles.line}>
                        {isShared && <Glyph name="globe" size={12} color={tones.violet.ink} />}
                        <Caption
                            color={isShared ? tones.violet.ink : colors.muted}
                            numberOfLines={1}
                            style={styles.wide}
                        >
                            {container?.name}
                        </Caption>
                    </View>
                )}
                <View style={styles.line}>
                    <Glyph
                        name={stuck ? 'alert-triangle' : 'clock'}
                        size={12}
                        color={stuck ? tones.red.ink : colors.muted}
                    />
                    <Caption color={stuck ? tones.red.ink : colors.muted}>
                        {stuck ? t('status.stuckFor', { time }) : time}
                    </Caption>
                </View>
                {onSelect && (
                    <View style={styles.corner}>
                        <Glyph name={isSelected ? 'check-square' : 'square'} />
                    </View>
                )}
            </Tappable>
            <View style={styles.foot}>
                <StatusPill type="topic" item={topic} readOnly={isStill} />
                {Boolean(owner) && <Avatar name={owner} size={space.xl + space.xs} />}
            </View>
            {drag && !isStill && choices.length > 0 && (
                <Grip title={title} context={context} choices={choices} press={press} drag={drag} />
            )}
            {sheet}
        </Card>
    );
});

const styles = StyleSheet.create({
    card: { padding: 0, gap: 0, borderRadius: radii.control },
    stuck: { borderLeftWidth: space.xs, borderColor: colors.error },
    words: { paddingTop: space.md, paddingHorizontal: space.md, gap: space.xxs },
    title: { marginRight: space.xl },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    wide: { flex: 1 },
    foot: {
        minHeight: sizes.touch,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: space.sm,
        paddingHorizontal: space.md,
    },
    corner: {
        position: 'absolute',
        top: 0,
        right: 0,
        width: sizes.touch,
        height: sizes.touch,
        alignItems: 'center',
        justifyContent: 'center',
    },
});

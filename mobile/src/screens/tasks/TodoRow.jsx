import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { SwipeDirection } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { useStatusPress } from '../../components/status/useStatusPress';
import { colors, radii, space } from '../../constants/theme';
import { statusTone } from '../../utils/statusTone';
import { TaskRow } from './TaskRow';

const ACTION_WIDTH = 120;

function revealing(button) {
    if (!button) return undefined;
    const { ground, ink } = statusTone(button.color);
    return function renderAction() {
        return (
            <View aria-hidden style={[styles.action, { backgroundColor: ground }]}>
                <AppText variant="label" color={ink} isCentered numberOfLines={2}>
                    {button.label}
                </AppText>
            </View>
        );
    };
}

/** A swipe to the right presses the next button that I may press, and one to the left the one before. */
export function TodoRow({ task }) {
    const { button, choices, press, sheet } = useStatusPress('task', task);
    const swipeable = useRef(null);

    const next = choices.find((choice) => choice.order > button.order);
    const previous = choices.filter((choice) => choice.order < button.order).pop();

    function pressRevealed(direction) {
        swipeable.current?.reset();
        const revealed = direction === SwipeDirection.RIGHT ? next : previous;
        if (revealed) press(revealed);
    }
    return (
        <>
            <Swipeable
                ref={swipeable}
                renderLeftActions={revealing(next)}
                renderRightActions={revealing(previous)}
                overshootLeft={false}
                overshootRight={false}
                onSwipeableOpen={pressRevealed}
                containerStyle={styles.track}
                childrenContainerStyle={styles.row}
            >
                <TaskRow task={task} showsPlace />
            </Swipeable>
            {sheet}
        </>
    );
}

const styles = StyleSheet.create({
    track: { borderRadius: radii.control },
    row: { backgroundColor: colors.card },
    action: { width: ACTION_WIDTH, justifyContent: 'center', padding: space.sm },
});

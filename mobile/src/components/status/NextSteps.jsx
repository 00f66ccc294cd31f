import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { likeliestStep } from '@tcb/domain/status';
import { space } from '../../constants/theme';
import { Button } from '../Button';

const DOUBLE_TAP_MS = 500;

const iconOf = (button) =>
    (button.needsPhoto && 'camera') || (button.needsNote && 'edit-3') || (button.isDone ? 'check' : undefined);

/** The `choices` that follow `current`, as large buttons with the likeliest one last and filled. */
export function NextSteps({ choices, current, onPress }) {
    const main = likeliestStep(choices, current);
    // The next step takes this one's place in the same frame, where the second half of a double tap would land.
    const [isSettling, setIsSettling] = useState(false);
    useEffect(() => {
        const timer = isSettling && setTimeout(setIsSettling, DOUBLE_TAP_MS, false);
        return () => clearTimeout(timer);
    }, [isSettling]);

    function press(button) {
        setIsSettling(true);
        onPress(button);
    }

    if (choices.length === 0) return null;
    return (
        <View style={styles.steps}>
            {[...choices.filter((button) => button !== main), main].filter(Boolean).map((button) => (
                <Button
                    key={button.id}
                    title={button.label}
                    icon={iconOf(button)}
                    look={button === main ? 'primary' : 'outline'}
                    disabled={isSettling}
                    onPress={() => press(button)}
                    style={styles.step}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    steps: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    step: { flexGrow: 1, minWidth: '40%', maxWidth: '100%', paddingHorizontal: space.md },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isOverdue } from '@tcb/domain/tasks';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { Pill } from '../../components/Pill';
import { colors, space, tones } from '../../constants/theme';
import { useStatusOf } from '../../hooks/useStatus';
import { useToday } from '../../hooks/useToday';
import { dueText, spanText } from '../../utils/taskWords';

export const Fact = ({ icon, children }) => (
    <View style={styles.fact}>
        <Glyph name={icon} size={16} color={colors.muted} />
        {children}
    </View>
);

/** The card at the top of a task or a shared task: its whole title and its dates, then `children`. */
export function TaskFacts({ task, children }) {
    const { t } = useTranslation();
    const today = useToday();
    const isLate = isOverdue(task, useStatusOf(task).button?.isDone, today);
    return (
        <Card>
            <AppText variant="subheading" selectable>
                {task.title}
            </AppText>
            <Fact icon="calendar">
                <AppText>{spanText(task) || t('tasks.noDates')}</AppText>
                {isLate && <Pill tone={tones.red} label={dueText(task, today)} />}
            </Fact>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    fact: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});

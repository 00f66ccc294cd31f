import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { colors, radii, space } from '../../constants/theme';
import { useTodaysEvents } from '../../hooks/useEvents';
import { useIsWide, useOpenScreen } from '../../hooks/useLayout';
import { useDueTasks } from '../../hooks/useTasks';
import { useUnreadTopicCount } from '../../hooks/useTopics';

/** A `count` that has not been read yet is undefined, and shows as a dash so that it is not taken for none. */
function Figure({ count, name, icon, color, screen, params }) {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const isWide = useIsWide();
    const title = t(`home.${name}`);
    return (
        <Card
            label={count === undefined ? title : `${title}: ${count}`}
            onPress={() => openScreen(screen, params)}
            style={[styles.figure, isWide && styles.inOneRow]}
        >
            <View style={styles.top}>
                <AppText variant="figure" color={colors.primary}>
                    {count ?? '–'}
                </AppText>
                <Glyph name={icon} color={color} />
            </View>
            <AppText variant="caption">{title}</AppText>
        </Card>
    );
}

const countOf = (items, isLoaded) => (isLoaded ? items.length : undefined);

export function Figures() {
    const { today, overdue, isLoaded } = useDueTasks();
    const unreadTopics = useUnreadTopicCount();
    const events = useTodaysEvents();
    return (
        <View style={styles.grid}>
            <Figure
                name="dueToday"
                count={countOf(today, isLoaded)}
                icon="clock"
                color={colors.warning}
                screen="Todos"
                params={{ due: 'today' }}
            />
            <Figure
                name="overdue"
                count={countOf(overdue, isLoaded)}
                icon="alert-circle"
                color={colors.error}
                screen="Todos"
                params={{ due: 'overdue' }}
            />
            <Figure
                name="unreadTopics"
                count={unreadTopics}
                icon="message-square"
                color={colors.accent}
                screen="UnreadTopics"
            />
            <Figure
                name="eventsToday"
                count={countOf(events.items, events.isLoaded)}
                icon="calendar"
                color={colors.success}
                screen="TodaysEvents"
            />
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    figure: {
        flexGrow: 1,
        flexBasis: '45%',
        gap: 0,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderRadius: radii.control,
    },
    inOneRow: { flexBasis: '20%' },
    top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { byDeadline } from '@tcb/domain/tasks';
import { AppText, Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { QueryList } from '../../components/QueryList';
import { radii, space } from '../../constants/theme';
import { useButtonLookup } from '../../hooks/useStatus';

/** Headings and tasks in one list. Buttons of different sets with one label make one group, and done ones come last. */
function groupByStatus(tasks, buttonOf) {
    const groups = new Map();
    for (const task of [...tasks].sort(byDeadline)) {
        const { label = '', isDone = false, order = 0, color } = buttonOf(task) ?? {};
        const id = `${isDone} ${label}`;
        if (!groups.has(id)) groups.set(id, { id, label, isDone, order, color, tasks: [] });
        groups.get(id).tasks.push(task);
    }
    return [...groups.values()]
        .sort((a, b) => a.isDone - b.isDone || a.order - b.order)
        .flatMap((group) => [group, ...group.tasks]);
}

const Heading = ({ label, color, tasks }) => (
    <View style={styles.heading}>
        <View style={[styles.dot, { backgroundColor: color }]} />
        <AppText variant="strong" role="heading" aria-level={2} numberOfLines={1} style={styles.label}>
            {label}
        </AppText>
        <Caption>{tasks.length}</Caption>
    </View>
);

const kindOf = (item) => (item.tasks ? 'heading' : 'task');

/** A `QueryList` of tasks under their statuses, each in a card. */
export function TaskGroups({ list, renderTask, ...props }) {
    const buttonOf = useButtonLookup();
    const items = useMemo(() => groupByStatus(list.items, buttonOf), [list.items, buttonOf]);
    // The cache may hold some tasks of a list that failed to load. They show, with word that there may be more.
    const isLoaded = list.isLoaded || (Boolean(list.error) && items.length > 0);
    return (
        <QueryList
            isCards
            ItemSeparatorComponent={null}
            getItemType={kindOf}
            list={{ ...list, items, isLoaded }}
            renderRow={(item) =>
                item.tasks ? <Heading {...item} /> : <Card style={styles.card}>{renderTask(item)}</Card>
            }
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
    dot: { width: space.sm, height: space.sm, borderRadius: radii.round },
    label: { flexShrink: 1 },
    card: { padding: 0, gap: 0, marginBottom: space.sm, borderRadius: radii.control },
});

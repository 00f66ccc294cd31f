import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { useFootRoom } from '../../hooks/useFootRoom';
import { useButtonLookup } from '../../hooks/useStatus';
import { useToday } from '../../hooks/useToday';
import { Caption } from '../AppText';
import { Prompt } from '../Prompt';
import { GanttChart } from './GanttChart';
import { dayOf, extentOf, rowsOf } from './timeline';

const LONGEST_BY_DAY = 21;

function fittingScale(rows) {
    const { first, last } = extentOf(rows);
    return last - first < LONGEST_BY_DAY ? 'day' : 'week';
}

/** A bar for each dated task, in its status colour. It is read-only without `onMove(task, days)`. `onAdd` is offered while it is empty. */
export function Gantt({ tasks, onOpen, onMove, onAdd }) {
    const { t } = useTranslation();
    const rows = useMemo(() => rowsOf(tasks), [tasks]);
    const today = dayOf(useToday());
    const buttonOf = useButtonLookup();
    const footRoom = useFootRoom();
    const [size, setSize] = useState(null);
    const [scaleName, setScaleName] = useState(null);
    if (!scaleName && rows.length > 0) setScaleName(fittingScale(rows));

    const undatedCount = tasks.length - rows.length;
    const undated = undatedCount > 0 && t('tasks.undated', { count: undatedCount });
    if (rows.length === 0) {
        return (
            <Prompt
                icon="bar-chart-2"
                title={t('tasks.noBarsTitle')}
                message={undated || t('tasks.noBars')}
                action={t('tasks.new')}
                onAction={onAdd}
            />
        );
    }
    const note = [undated, onMove && t('tasks.dragHint')].filter(Boolean).join(' ');
    return (
        <View
            testID="gantt"
            style={styles.gantt}
            onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
        >
            {size && scaleName && (
                <GanttChart
                    rows={rows}
                    today={today}
                    size={size}
                    scaleName={scaleName}
                    onScale={setScaleName}
                    buttonOf={buttonOf}
                    footRoom={note ? space.lg : footRoom}
                    onOpen={onOpen}
                    onMove={onMove}
                />
            )}
            {Boolean(size && note) && (
                <Caption style={[styles.note, { paddingBottom: footRoom - space.sm }]}>{note}</Caption>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    gantt: { flex: 1 },
    note: { paddingHorizontal: space.lg, paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.line },
});

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isOverdue } from '@tcb/domain/tasks';
import { AppText, Caption } from '../../components/AppText';
import { Glyph } from '../../components/Glyph';
import { besidePill } from '../../components/status/besidePill';
import { StatusPill } from '../../components/status/StatusPill';
import { Tappable } from '../../components/Tappable';
import { colors, sizes, space, tones } from '../../constants/theme';
import { isShare, useCanPress, useOpenTask } from '../../hooks/useProgress';
import { useRecords } from '../../hooks/useRecords';
import { useStatusOf } from '../../hooks/useStatus';
import { useStillTap } from '../../hooks/useStillTap';
import { useToday } from '../../hooks/useToday';
import { dueText, spanText, unsentText } from '../../utils/taskWords';

/** A task or a shared task. Beside its deadline stand its assignees, or its project if it `showsPlace`. */
export const TaskRow = memo(function TaskRow({ task, showsPlace }) {
    const { t } = useTranslation();
    const openTask = useOpenTask();
    const tap = useStillTap(() => openTask(task));
    const today = useToday();
    const isDone = useStatusOf(task).button?.isDone;
    const isLate = isOverdue(task, isDone, today);
    const names = useRecords('member', task.assigneeIds).map((member) => member.displayName);
    const who = isShare(task) && !task.canOpenTask ? names.length > 0 && t('progress.yours') : names.join(', ');
    const when = isDone ? spanText(task) : dueText(task, today);
    const rest = showsPlace ? task.containerName : who;
    const isShared = task.containerType === 'project' && task.sharedSpaceIds.length > 0;
    const unsent = unsentText(task);
    return (
        <View testID="task" style={[besidePill.row, styles.row]}>
            <Tappable
                label={[task.title, when, rest, isShared && t('tasks.shared'), unsent].filter(Boolean).join(', ')}
                {...tap}
                style={[besidePill.words, styles.words]}
            >
                <AppText variant="item" numberOfLines={2}>
                    {task.title}
                </AppText>
                <View style={styles.details}>
                    {isShared && <Glyph name="globe" size={12} color={tones.violet.ink} />}
                    {isLate && <Glyph name="alert-circle" size={12} color={colors.errorText} />}
                    <Caption numberOfLines={1} style={styles.line}>
                        {Boolean(when) && <Caption color={isLate ? colors.errorText : colors.muted}>{when}</Caption>}
                        {when && rest ? ' · ' : ''}
                        {rest}
                    </Caption>
                </View>
                {unsent && <Caption color={task.unsent.failure ? colors.errorText : colors.muted}>{unsent}</Caption>}
            </Tappable>
            <StatusPill type={isShare(task) ? 'sharedTask' : 'task'} item={task} readOnly={!useCanPress(task)} />
        </View>
    );
});

const styles = StyleSheet.create({
    row: { paddingHorizontal: space.md },
    words: { minHeight: sizes.field + space.md, justifyContent: 'center', paddingVertical: space.sm },
    details: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    line: { flex: 1 },
});

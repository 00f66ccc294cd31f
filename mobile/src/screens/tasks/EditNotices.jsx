import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EDITABLE_FIELDS } from '@tcb/domain/taskEdits';
import { datesAreInOrder } from '@tcb/domain/tasks';
import { tasksApi } from '../../api/tasks';
import { AppText, Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { UnsentState } from '../../components/UnsentState';
import { colors, space } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useMemberName } from '../../hooks/useMembers';
import { useList } from '../../hooks/useQuery';
import { useRecords, useWrites } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';

import { calendarDate } from '../../utils/dates';

const NOBODY = [];

/** What an edit said, field by field, so that it can be copied. */
function EditedValues({ values }) {
    const { t } = useTranslation();
    const assignees = useRecords('member', values.assigneeIds ?? NOBODY);
    function wordsFor(field) {
        if (field === 'assigneeIds') return assignees.map((member) => member.displayName).join(', ');
        return field.endsWith('Date') && values[field] ? calendarDate(values[field]) : values[field];
    }
    return EDITABLE_FIELDS.filter((field) => field in values).map((field) => (
        <View key={field}>
            <Caption>{t(`tasks.fields.${field}`)}</Caption>
            <AppText selectable>{wordsFor(field) || t('tasks.emptied')}</AppText>
        </View>
    ));
}

function RefusedEdit({ write }) {
    const { t } = useTranslation();
    return (
        <Card style={styles.refused}>
            <AppText variant="strong">{t('tasks.refusedEdit')}</AppText>
            <EditedValues values={write.patch} />
            <UnsentState write={write} />
        </Card>
    );
}

function LostEdit({ lost, task, canEdit }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const dismiss = useAction(() => perform(tasksApi.dismissLostEdit(lost.id)));
    const restore = useAction(async () => {
        const { startDate, endDate } = lost.values;
        // A date that no longer fits the other takes it along.
        const date = !datesAreInOrder({ ...task, ...lost.values }) && (startDate ?? endDate);
        await perform(tasksApi.edit(task, { ...lost.values, ...(date && { startDate: date, endDate: date }) }));
        await perform(tasksApi.dismissLostEdit(lost.id));
    });
    return (
        <Card role="alert" style={styles.lost}>
            <AppText variant="strong">{t('tasks.lostEdit', { name: useMemberName(lost.winnerId) })}</AppText>
            <EditedValues values={lost.values} />
            <View style={styles.buttons}>
                <Button look="plain" title={t('tasks.keepTheirs')} {...dismiss} />
                {canEdit && <Button look="tinted" title={t('tasks.useMine')} {...restore} />}
            </View>
        </Card>
    );
}

/** My edits of one task that were refused, or that gave way to someone's later edit. */
export function EditNotices({ task, canEdit }) {
    const refused = useWrites((write) => write.kind === 'taskEdit' && write.id === task.id && write.failure);
    const lost = useList(tasksApi.lostEdits()).items.filter(({ taskId }) => taskId === task.id);
    return (
        <>
            {refused.map((write) => (
                <RefusedEdit key={write.key} write={write} />
            ))}
            {lost.map((each) => (
                <LostEdit key={each.id} lost={each} task={task} canEdit={canEdit} />
            ))}
        </>
    );
}

const styles = StyleSheet.create({
    refused: { borderWidth: 1, borderColor: colors.error },
    lost: { borderWidth: 1, borderColor: colors.warning },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});

import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { taskFormSchema } from '@tcb/domain/schemas/tasks';
import { EDITABLE_FIELDS } from '@tcb/domain/taskEdits';
import { tasksApi } from '../../api/tasks';
import { AttachmentsField } from '../../components/attachments/AttachmentsField';
import { useAttachmentTray } from '../../hooks/useAttachmentTray';
import { DateField } from '../../components/forms/DateField';
import { FormSheet } from '../../components/forms/FormSheet';
import { Labelled } from '../../components/forms/Labelled';
import { PeopleField } from '../../components/forms/PeopleField';
import { TextField } from '../../components/forms/TextField';
import { SharedBanner } from '../../components/SharedBanner';
import { StartStatusField } from '../../components/status/StartStatusField';
import { StatusPill } from '../../components/status/StatusPill';
import { space } from '../../constants/theme';
import { newId } from '../../device/ids';
import { useActiveMembers } from '../../hooks/useMembers';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStatusSet } from '../../hooks/useStatus';
import { useWorkspace } from '../../hooks/useWorkspace';
import { changedFields } from '../../utils/changedFields';

const BLANK = { title: '', notes: '', startDate: null, endDate: null, assigneeIds: [] };

/** Who can be assigned: the container's staff, the guests of the spaces that have the task, and whoever already is. */
function useCandidates(container, spaceIds, assigneeIds) {
    const { t } = useTranslation();
    const members = useActiveMembers();
    return useMemo(() => {
        const ids = new Set([...(container?.memberIds ?? []), ...assigneeIds]);
        return members
            .filter((member) => ids.has(member.id) || member.guestSpaceIds?.some((id) => spaceIds.includes(id)))
            .map((member) =>
                member.isGuest ? { ...member, displayName: t('tasks.asGuest', { name: member.displayName }) } : member,
            );
    }, [members, container, spaceIds, assigneeIds, t]);
}

/** Edits `task`, or creates one in `container`. Saving queues the write, so it works offline. */
export function TaskEditor({ task, containerType, container, onClose }) {
    const { t } = useTranslation();
    const { outbox } = useWorkspace();
    const startId = useStatusSet(container?.statusSetId)?.startId;
    const [seen] = useState(() => task ?? { ...BLANK, id: newId(), sharedSpaceIds: [], attachments: [] });
    const tray = useAttachmentTray({ initial: seen.attachments });
    const values = Object.fromEntries(EDITABLE_FIELDS.map((field) => [field, seen[field]]));

    const form = useSchemaForm(taskFormSchema, task ? values : { ...values, statusId: startId }, async (fields) => {
        const attachments = await tray.queue();
        const changes = { ...changedFields(seen, fields), ...(tray.isChanged && { attachments }) };
        if (!task) await outbox.add(tasksApi.create(seen.id, containerType, container, { ...fields, attachments }));
        else if (Object.keys(changes).length > 0) await outbox.add(tasksApi.edit(seen, changes));
        onClose();
    });

    const isShared = containerType === 'extranet' || seen.sharedSpaceIds.length > 0;
    return (
        <FormSheet
            title={t(task ? 'tasks.edit' : 'tasks.new')}
            form={{ ...form, isDirty: form.isDirty || tray.isChanged }}
            action={task ? undefined : t('tasks.create')}
            onClose={onClose}
        >
            {isShared && <SharedBanner text={t('progress.whatGuestsSee')} />}
            <TextField name="title" label={t('tasks.fields.title')} />
            <View style={styles.dates}>
                {[
                    ['startDate', 'endDate'],
                    ['endDate', 'startDate'],
                ].map(([name, other]) => (
                    <View key={name} style={styles.date}>
                        <DateField
                            name={name}
                            label={t(`tasks.fields.${name}`)}
                            suggestion={form.watch(other)}
                            isOptional
                        />
                    </View>
                ))}
            </View>
            {task ? (
                <Labelled label={t('tasks.status')} hint={t('tasks.statusHint')}>
                    <StatusPill type="task" item={task} style={styles.pill} />
                </Labelled>
            ) : (
                <StartStatusField name="statusId" statusSetId={container.statusSetId} />
            )}
            <PeopleField
                name="assigneeIds"
                label={t('tasks.fields.assigneeIds')}
                people={useCandidates(container, seen.sharedSpaceIds, seen.assigneeIds)}
            />
            <TextField name="notes" label={t('tasks.fields.notes')} multiline />
            <AttachmentsField tray={tray} label={t('tasks.fields.attachments')} />
        </FormSheet>
    );
}

const styles = StyleSheet.create({
    dates: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
    date: { flexGrow: 1, flexBasis: 220 },
    pill: { alignSelf: 'flex-start' },
});

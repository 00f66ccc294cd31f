import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MERGED_FIELDS } from '@tcb/domain/edits';
import { taskFormSchema } from '@tcb/domain/schemas/tasks';
import { tasksApi } from '../../api/tasks';
import { AttachmentsField } from '../../components/attachments/AttachmentsField';
import { DateField } from '../../components/forms/DateField';
import { FormSheet } from '../../components/forms/FormSheet';
import { Labelled } from '../../components/forms/Labelled';
import { PeopleField } from '../../components/forms/PeopleField';
import { TextField } from '../../components/forms/TextField';
import { SharedBanner } from '../../components/SharedBanner';
import { StartStatusField } from '../../components/status/StartStatusField';
import { StatusPill } from '../../components/status/StatusPill';
import { SwitchRow } from '../../components/SwitchRow';
import { space } from '../../constants/theme';
import { newId } from '../../device/ids';
import { useAttachmentTray } from '../../hooks/useAttachmentTray';
import { useEdit } from '../../hooks/useEdit';
import { hasLeft, labelOf } from '../../hooks/usePerson';
import { useRecords } from '../../hooks/useRecords';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSpaces, useWithSpaceNames } from '../../hooks/useSpaces';
import { useStatusSet } from '../../hooks/useStatus';
import { useWorkspace } from '../../hooks/useWorkspace';
import { showDone } from '../../utils/feedback';
import { byName } from '../../utils/people';

const BLANK = {
    title: '',
    notes: '',
    startDate: null,
    endDate: null,
    assigneeIds: [],
    sharedSpaceIds: [],
    attachments: [],
};

/** Who can be assigned: the container's staff, the guests of the spaces that have the task, and whoever already is. */
function useCandidates(container, { sharedSpaceIds, assigneeIds }) {
    const members = useRecords('member');
    return useMemo(() => {
        const insiderIds = new Set(container?.memberIds);
        const canSee = ({ id, guestSpaceIds }) =>
            insiderIds.has(id) || guestSpaceIds?.some((spaceId) => sharedSpaceIds.includes(spaceId));
        return members
            .filter((member) => assigneeIds.includes(member.id) || (member.active && canSee(member)))
            .map((member) =>
                hasLeft(member, container) ? { ...member, displayName: labelOf(member, container) } : member,
            )
            .sort(byName);
    }, [members, container, sharedSpaceIds, assigneeIds]);
}

/** Edits `task`, or creates one in `container`. Saving queues the write, so it works offline. */
export function TaskEditor({ task, containerType, container, onClose }) {
    const { t } = useTranslation();
    const { outbox } = useWorkspace();
    const startId = useStatusSet(container?.statusSetId)?.startId;
    const spaces = useSpaces().items;
    const { seen, save } = useEdit('task', task ?? BLANK);
    const [addsAnother, setAddsAnother] = useState(false);
    const [created, setCreated] = useState(null);
    const tray = useAttachmentTray({ initial: seen.attachments });
    const values = Object.fromEntries(MERGED_FIELDS.task.map((field) => [field, seen[field]]));

    async function create(fields) {
        const attachments = await tray.queue();
        await outbox.add(tasksApi.create(newId(), containerType, container, { ...fields, attachments }));
        if (!addsAnother) return onClose();
        showDone(t('tasks.created', fields));
        tray.clear();
        setCreated(fields);
    }
    const form = useSchemaForm(taskFormSchema, task ? values : { ...values, statusId: startId }, (fields) =>
        task ? save(fields, tray).then(onClose) : create(fields),
    );

    const { reset, setFocus } = form;
    useEffect(() => {
        if (!created) return;
        reset({ ...created, title: '', notes: '' }, { keepFieldsRef: true });
        setFocus('title');
    }, [created, reset, setFocus]);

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
                <StartStatusField statusSetId={container?.statusSetId} />
            )}
            <PeopleField
                name="assigneeIds"
                label={t('tasks.fields.assigneeIds')}
                hint={!isShared && spaces.some(({ archived }) => !archived) && t('tasks.shareToAssign')}
                people={useWithSpaceNames(useCandidates(container, seen))}
            />
            <TextField name="notes" label={t('tasks.fields.notes')} multiline />
            <AttachmentsField tray={tray} label={t('tasks.fields.attachments')} />
            {!task && (
                <SwitchRow
                    title={t('tasks.addAnother')}
                    detail={t('tasks.addAnotherHint')}
                    isOn={addsAnother}
                    onChange={setAddsAnother}
                />
            )}
        </FormSheet>
    );
}

const styles = StyleSheet.create({
    dates: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
    date: { flexGrow: 1, flexBasis: 220 },
    pill: { alignSelf: 'flex-start' },
});

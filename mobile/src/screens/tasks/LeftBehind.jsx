import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { memberIds } from '@tcb/domain/schemas/fields';
import { editsApi } from '../../api/edits';
import { AppText, Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormSheet } from '../../components/forms/FormSheet';
import { PeopleField } from '../../components/forms/PeopleField';
import { tones } from '../../constants/theme';
import { hasLeft } from '../../hooks/usePerson';
import { useRecords } from '../../hooks/useRecords';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useButtonLookup } from '../../hooks/useStatus';
import { useContainerPeople } from '../../hooks/useTopics';
import { useWorkspace } from '../../hooks/useWorkspace';

const schema = z.object({ heirIds: memberIds });

function HandOverSheet({ leaver, tasks, container, onClose }) {
    const { t } = useTranslation();
    const { outbox } = useWorkspace();
    const form = useSchemaForm(schema, { heirIds: [] }, async ({ heirIds }) => {
        for (const task of tasks) {
            const assigneeIds = [...new Set([...task.assigneeIds.filter((id) => id !== leaver.id), ...heirIds])];
            await outbox.add(editsApi.edit('task', task, { assigneeIds }));
        }
        onClose();
    });
    const title = t('tasks.handOverCount', { count: tasks.length });
    return (
        <FormSheet title={title} form={form} action={t('tasks.handOver')} onClose={onClose}>
            <Caption numberOfLines={4}>{tasks.map((task) => task.title).join(' · ')}</Caption>
            <PeopleField
                name="heirIds"
                label={t('tasks.heirs', { name: leaver.displayName })}
                hint={t('tasks.heirsHint')}
                people={useContainerPeople(container).staff}
            />
        </FormSheet>
    );
}

/** Points out the open tasks of each assignee who has left, and hands them all over at once. */
export function LeftBehind({ tasks, container }) {
    const { t } = useTranslation();
    const buttonOf = useButtonLookup();
    const open = useMemo(() => tasks.filter((task) => !buttonOf(task)?.isDone), [tasks, buttonOf]);
    const assigneeIds = useMemo(() => [...new Set(open.flatMap((task) => task.assigneeIds))], [open]);
    const leavers = useRecords('member', assigneeIds).filter((member) => hasLeft(member, container));
    const [handing, setHanding] = useState(null);

    function cardOf(leaver) {
        const theirs = open.filter((task) => task.assigneeIds.includes(leaver.id));
        return (
            <Card key={leaver.id} style={styles.card}>
                <AppText color={tones.amber.ink} style={styles.words}>
                    {t('tasks.leftBehind', { name: leaver.displayName, count: theirs.length })}
                </AppText>
                <Button
                    look="outline"
                    title={t('tasks.handOver')}
                    onPress={() => setHanding({ leaver, tasks: theirs })}
                />
            </Card>
        );
    }
    return (
        <>
            {leavers.map(cardOf)}
            {handing && <HandOverSheet {...handing} container={container} onClose={() => setHanding(null)} />}
        </>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', backgroundColor: tones.amber.ground },
    words: { flex: 1 },
});

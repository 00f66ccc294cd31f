import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { keptSetSchema, setChoiceSchema } from '@tcb/domain/schemas/status';
import { statusApi, statusSetsApi } from '../../api/status';
import { space } from '../../constants/theme';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useIsAdmin } from '../../hooks/useViewer';
import { useWorkspace } from '../../hooks/useWorkspace';
import { showDone } from '../../utils/feedback';
import { Caption } from '../AppText';
import { FormSheet } from '../forms/FormSheet';
import { TextField } from '../forms/TextField';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { SetSheet } from './editor/SetSheet';
import { TopicStatusField } from './TopicStatusField';

function SwitchSheet({ topic, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const form = useSchemaForm(setChoiceSchema, { statusSetId: topic.statusSetId, buttons: null }, async (choice) => {
        await perform(statusApi.switchSet(topic.id, choice));
        onClose();
    });
    return (
        <FormSheet title={t('status.changeButtons')} form={form} onClose={onClose}>
            <TopicStatusField />
            {Boolean(topic.statusSetId) && <Caption>{t('status.startsAgain')}</Caption>}
        </FormSheet>
    );
}

function KeepSheet({ set, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const form = useSchemaForm(keptSetSchema, { name: '' }, async (values) => {
        await perform(statusSetsApi.keep(set.id, values));
        showDone(t('status.kept', values));
        onClose();
    });
    return (
        <FormSheet title={t('status.keep')} form={form} onClose={onClose}>
            <TextField name="name" label={t('common.name')} hint={t('status.keepHint')} isLast />
        </FormSheet>
    );
}

const SHEETS = { switch: SwitchSheet, edit: SetSheet, keep: KeepSheet };

/** Gives a topic other buttons. Buttons of its own can also be edited, and an admin can save them as a set. */
export function TopicButtonsMenu({ topic, set, onClose }) {
    const { t } = useTranslation();
    const isAdmin = useIsAdmin();
    const [chosen, setChosen] = useState(set?.topicId ? null : 'switch');
    const Chosen = SHEETS[chosen];
    if (Chosen) return <Chosen topic={topic} set={set} onClose={onClose} />;

    return (
        <Sheet title={t('status.buttons')} onClose={onClose}>
            <View style={styles.rows}>
                <Row icon="edit-2" title={t('status.editOwn')} onPress={() => setChosen('edit')} />
                <Row icon="repeat" title={t('status.useOthers')} onPress={() => setChosen('switch')} />
                {isAdmin && <Row icon="save" title={t('status.keep')} onPress={() => setChosen('keep')} />}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    rows: { marginHorizontal: -space.md },
});

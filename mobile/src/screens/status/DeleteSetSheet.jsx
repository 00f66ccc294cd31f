import { useTranslation } from 'react-i18next';
import { setRemovalSchema } from '@tcb/domain/schemas/status';
import { statusSetsApi } from '../../api/status';
import { AppText } from '../../components/AppText';
import { FormSheet } from '../../components/forms/FormSheet';
import { StatusSetField } from '../../components/status/StatusSetField';
import { useReassignment } from '../../components/status/useReassignment';
import { colors } from '../../constants/theme';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStatusSets } from '../../hooks/useStatus';
import { useWorkspace } from '../../hooks/useWorkspace';

export function DeleteSetSheet({ set, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const { withReassignment, sheet } = useReassignment();
    const other = useStatusSets().items.find(({ id }) => id !== set.id);
    const form = useSchemaForm(setRemovalSchema, { replacementId: other?.id }, async ({ replacementId }) => {
        await withReassignment({ fromSetId: set.id, toSetId: replacementId }, (reassign) =>
            perform(statusSetsApi.remove(set.id, { replacementId, reassign })),
        );
        onClose();
    });
    return (
        <>
            <FormSheet
                title={t('status.deleteNamed', { name: set.name })}
                form={form}
                action={t('status.deleteSet')}
                onClose={onClose}
            >
                <AppText color={colors.muted}>{t('status.deleteHint')}</AppText>
                <StatusSetField name="replacementId" label={t('status.replacement')} exceptId={set.id} />
            </FormSheet>
            {sheet}
        </>
    );
}

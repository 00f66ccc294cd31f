import { useTranslation } from 'react-i18next';
import { memberEditSchema } from '@tcb/domain/schemas/workspaces';
import { membersApi } from '../../api/members';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormSheet } from '../../components/forms/FormSheet';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWorkspace } from '../../hooks/useWorkspace';
import { changedFields } from '../../utils/changedFields';
import { LevelField } from './LevelField';

export function MemberSheet({ member, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const form = useSchemaForm(memberEditSchema, { level: member.level, active: member.active }, async (fields) => {
        await perform(membersApi.edit(member.id, changedFields(member, fields)));
        onClose();
    });
    const standings = [
        { value: true, label: t('members.active') },
        { value: false, label: t('members.deactivated') },
    ];
    return (
        <FormSheet title={member.displayName} form={form} onClose={onClose}>
            <LevelField />
            <ChoiceField name="active" label={t('members.access')} hint={t('members.accessHint')} options={standings} />
        </FormSheet>
    );
}

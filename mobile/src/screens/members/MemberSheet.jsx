import { useTranslation } from 'react-i18next';
import { placementSchema } from '@tcb/domain/schemas/organisation';
import { memberEditSchema } from '@tcb/domain/schemas/workspaces';
import { membersApi } from '../../api/members';
import { Caption } from '../../components/AppText';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormSheet } from '../../components/forms/FormSheet';
import { PickField } from '../../components/forms/PickField';
import { useUnits } from '../../hooks/useOrganisation';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWorkspace } from '../../hooks/useWorkspace';
import { confirm } from '../../store/confirm';
import { changedFields } from '../../utils/changedFields';
import { DepartmentField } from '../admin/DepartmentField';
import { LevelField } from './LevelField';

const schema = memberEditSchema.extend(placementSchema.shape);

function RankField() {
    const { t } = useTranslation();
    const ranks = useUnits('rank').items.map(({ id, name }) => ({ value: id, label: name }));
    if (ranks.length === 0) return null;
    return (
        <PickField
            name="rankId"
            label={t('admin.rank.one')}
            options={[{ value: null, label: t('admin.none') }, ...ranks]}
        />
    );
}

export function MemberSheet({ member, onClose }) {
    const { t } = useTranslation();
    const { perform, memberId } = useWorkspace();
    const { id, level, active, departmentId, rankId } = member;

    async function saveChanged(call, fields) {
        const changes = changedFields(member, fields);
        if (Object.keys(changes).length > 0) await perform(call(id, changes));
    }

    /** Nobody can undo this for themselves. */
    async function agreesToStepDown(fields) {
        if (id !== memberId || (fields.active && fields.level === level)) return true;
        return confirm({
            title: t('members.stepDownTitle'),
            message: t('members.stepDownWarning'),
            action: t('members.stepDown'),
            isDestructive: true,
        });
    }
    const before = member.isGuest ? { active } : { level, active, departmentId, rankId };
    const form = useSchemaForm(schema, before, async (fields) => {
        if (!(await agreesToStepDown(fields))) return;
        await saveChanged(membersApi.place, placementSchema.parse(fields));
        // Last, because an admin who steps down can save nothing after it.
        await saveChanged(membersApi.edit, memberEditSchema.parse(fields));
        onClose();
    });
    const standings = [
        { value: true, label: t('members.active') },
        { value: false, label: t(member.leftAt ? 'members.left' : 'members.deactivated') },
    ];
    return (
        <FormSheet title={member.displayName} form={form} onClose={onClose}>
            <Caption selectable>{member.email}</Caption>
            {!member.isGuest && (
                <>
                    <LevelField />
                    <DepartmentField name="departmentId" label={t('admin.department.one')} />
                    <RankField />
                </>
            )}
            <ChoiceField
                name="active"
                label={t('members.access')}
                hint={t(`members.accessHints.${(member.leftAt && 'left') || (member.isGuest ? 'guest' : 'staff')}`)}
                options={standings}
            />
        </FormSheet>
    );
}

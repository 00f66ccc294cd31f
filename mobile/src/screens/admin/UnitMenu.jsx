import { useTranslation } from 'react-i18next';
import { unitsApi } from '../../api/organisation';
import { MenuSheet } from '../../components/MenuSheet';
import { useUnits } from '../../hooks/useOrganisation';
import { useWorkspace } from '../../hooks/useWorkspace';
import { confirm } from '../../store/confirm';
import { showError } from '../../utils/feedback';

export function UnitMenu({ type, unit, onEdit, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const units = useUnits(type).items;
    const siblings = units.filter(({ parentId }) => parentId === unit.parentId);
    const parent = units.find(({ id }) => id === unit.parentId);

    const move = (direction) => ({
        icon: `arrow-${direction}`,
        title: t(`admin.move.${direction}`),
        onPress: () => perform(unitsApi[type].move(unit.id, direction)).catch(showError),
    });

    async function remove() {
        const isSure = await confirm({
            title: t('admin.deleteUnit', { name: unit.name }),
            message: parent ? t('admin.department.passesTo', { name: parent.name }) : t(`admin.${type}.leavesNone`),
            action: t('common.delete'),
            isDestructive: true,
        });
        if (isSure) await perform(unitsApi[type].remove(unit.id)).catch(showError);
    }

    const items = [
        { icon: 'edit-2', title: t('admin.edit'), onPress: () => onEdit(unit) },
        type === 'department' && {
            icon: 'plus',
            title: t('admin.department.addInside'),
            onPress: () => onEdit({ parentId: unit.id }),
        },
        siblings[0]?.id !== unit.id && move('up'),
        siblings.at(-1)?.id !== unit.id && move('down'),
        { icon: 'trash-2', title: t('common.delete'), isDanger: true, onPress: remove },
    ];
    return <MenuSheet title={unit.name} items={items} onClose={onClose} />;
}

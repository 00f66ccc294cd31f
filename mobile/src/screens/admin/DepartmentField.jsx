import { useTranslation } from 'react-i18next';
import { PickField } from '../../components/forms/PickField';
import { useUnits } from '../../hooks/useOrganisation';

/** One of the departments that pass `isOffered`, or none. Namesakes are told apart by their parents. */
export function DepartmentField({ isOffered = () => true, ...props }) {
    const { t } = useTranslation();
    const departments = useUnits('department').items;
    const offered = departments.filter(isOffered);
    if (offered.length === 0) return null;

    function labelOf({ id, name, parentId }) {
        const hasNamesake = parentId && departments.some((other) => other.name === name && other.id !== id);
        return hasNamesake ? `${departments.find((other) => other.id === parentId).name} › ${name}` : name;
    }
    const options = offered.map((department) => ({ value: department.id, label: labelOf(department) }));
    return <PickField options={[{ value: null, label: t('admin.none') }, ...options]} {...props} />;
}

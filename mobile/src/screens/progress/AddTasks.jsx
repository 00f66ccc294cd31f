import { useTranslation } from 'react-i18next';
import { AddButton } from '../../components/AddButton';
import { MenuSheet } from '../../components/MenuSheet';
import { useSheet } from '../../hooks/useSheet';
import { useCan } from '../../hooks/useViewer';
import { TaskEditor } from '../tasks/TaskEditor';
import { PickTasksSheet } from './PickTasksSheet';

/** The floating button that makes a task in a space or shares some into it. */
export function AddTasks({ space }) {
    const { t } = useTranslation();
    const { sheet, show } = useSheet({ space });
    const create = () => show(TaskEditor, { containerType: 'extranet', container: space });
    const items = [
        useCan('create', 'task') && { icon: 'plus-square', title: t('tasks.new'), onPress: create },
        { icon: 'share-2', title: t('progress.shareFromProject'), onPress: () => show(PickTasksSheet) },
    ];
    return (
        <>
            <AddButton label={t('progress.add')} onPress={() => show(MenuSheet, { title: t('progress.add'), items })} />
            {sheet}
        </>
    );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '../../components/AddButton';
import { MenuSheet } from '../../components/MenuSheet';
import { useCan } from '../../hooks/useViewer';
import { TaskEditor } from '../tasks/TaskEditor';
import { PickTasksSheet } from './PickTasksSheet';

/** The floating button that makes a task in a space or shares some into it. */
export function AddTasks({ space }) {
    const { t } = useTranslation();
    const [sheet, setSheet] = useState(null);
    const close = () => setSheet(null);
    const items = [
        useCan('create', 'task') && { icon: 'plus-square', title: t('tasks.new'), onPress: () => setSheet('new') },
        { icon: 'share-2', title: t('progress.shareFromProject'), onPress: () => setSheet('share') },
    ];
    return (
        <>
            <AddButton label={t('progress.add')} onPress={() => setSheet('menu')} />
            {sheet === 'menu' && <MenuSheet title={t('progress.add')} items={items} onClose={close} />}
            {sheet === 'new' && <TaskEditor containerType="extranet" container={space} onClose={close} />}
            {sheet === 'share' && <PickTasksSheet space={space} onClose={close} />}
        </>
    );
}

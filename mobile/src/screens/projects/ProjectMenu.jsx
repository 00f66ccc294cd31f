import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { projectsApi } from '../../api/projects';
import { MenuSheet } from '../../components/MenuSheet';
import { RoundButton } from '../../components/RoundButton';
import { useAction } from '../../hooks/useAction';
import { useOpenScreen } from '../../hooks/useLayout';
import { useCan } from '../../hooks/useViewer';
import { useWorkspace } from '../../hooks/useWorkspace';
import { confirm } from '../../store/confirm';
import { showDone } from '../../utils/feedback';
import { ProjectSheet } from './ProjectSheet';

/** The header's button, with the sheets behind it. */
export function ProjectMenu({ project }) {
    const { t } = useTranslation();
    const { id, name, archived } = project;
    const { perform } = useWorkspace();
    const navigation = useNavigation();
    const openScreen = useOpenScreen();
    const [canEdit, canDelete] = [useCan('edit', 'project'), useCan('delete', 'project')];
    const [sheet, setSheet] = useState(null);
    const close = () => setSheet(null);

    const toggleArchived = useAction(async () => {
        await perform(projectsApi.edit(id, { archived: !archived }));
        showDone(t(archived ? 'projects.restored' : 'projects.archived'));
    });
    const remove = useAction(async () => {
        const question = { title: t('projects.deleteTitle', { name }), message: t('projects.deleteNote') };
        if (!(await confirm({ ...question, action: t('projects.delete'), isDestructive: true }))) return;
        await perform(projectsApi.remove(id));
        navigation.goBack();
    });

    const items = [
        { icon: 'info', title: t('projects.about'), onPress: () => openScreen('ProjectAbout', { id }) },
        canEdit && !archived && { icon: 'edit-2', title: t('projects.edit'), onPress: () => setSheet('edit') },
        canEdit && {
            icon: archived ? 'rotate-ccw' : 'archive',
            title: t(archived ? 'projects.restore' : 'projects.archive'),
            onPress: toggleArchived.onPress,
        },
        canDelete && { icon: 'trash-2', title: t('projects.delete'), isDanger: true, onPress: remove.onPress },
    ];
    return (
        <>
            <RoundButton icon="more-vertical" label={t('projects.options')} onPress={() => setSheet('menu')} />
            {sheet === 'menu' && <MenuSheet title={name} items={items} onClose={close} />}
            {sheet === 'edit' && <ProjectSheet project={project} onClose={close} />}
        </>
    );
}

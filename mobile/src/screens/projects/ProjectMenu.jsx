import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { projectsApi } from '../../api/projects';
import { MenuSheet } from '../../components/MenuSheet';
import { RoundButton } from '../../components/RoundButton';
import { useAction } from '../../hooks/useAction';
import { useOpenScreen } from '../../hooks/useLayout';
import { useActiveMembers } from '../../hooks/useMembers';
import { useSheet } from '../../hooks/useSheet';
import { useCan } from '../../hooks/useViewer';
import { useWorkspace } from '../../hooks/useWorkspace';
import { showDone } from '../../utils/feedback';
import { ProjectSheet } from './ProjectSheet';

function Menu({ project: { id, name, archived, memberIds }, show, onClose }) {
    const { t } = useTranslation();
    const { perform, memberId } = useWorkspace();
    const navigation = useNavigation();
    const openScreen = useOpenScreen();
    const [canEdit, canDelete] = [useCan('edit', 'project'), useCan('delete', 'project')];
    const isLast = useActiveMembers(memberIds).length === 1;

    const toggleArchived = useAction(async () => {
        await perform(projectsApi.edit(id, { archived: !archived }));
        showDone(t(archived ? 'projects.restored' : 'projects.archived'));
    });
    const andGo = (call) => () => perform(call).then(() => navigation.goBack());
    const leave = useAction(andGo(projectsApi.edit(id, { removeMemberIds: [memberId] })), {
        title: t('projects.leaveTitle', { name }),
        message: t(isLast ? 'projects.leaveLastNote' : 'projects.leaveNote'),
        action: t('projects.leave'),
        isDestructive: true,
    });
    const remove = useAction(andGo(projectsApi.remove(id)), {
        title: t('projects.deleteTitle', { name }),
        message: t('projects.deleteNote'),
        action: t('projects.delete'),
        isDestructive: true,
    });

    const items = [
        { icon: 'info', title: t('projects.about'), onPress: () => openScreen('ProjectAbout', { id }) },
        canEdit && !archived && { icon: 'edit-2', title: t('projects.edit'), onPress: () => show(ProjectSheet) },
        canEdit && {
            icon: archived ? 'rotate-ccw' : 'archive',
            title: t(archived ? 'projects.restore' : 'projects.archive'),
            onPress: toggleArchived.onPress,
        },
        { icon: 'log-out', title: t('projects.leave'), isDanger: true, onPress: leave.onPress },
        canDelete && { icon: 'trash-2', title: t('projects.delete'), isDanger: true, onPress: remove.onPress },
    ];
    return <MenuSheet title={name} items={items} onClose={onClose} />;
}

/** The header's button, with the sheets behind it. */
export function ProjectMenu({ project }) {
    const { t } = useTranslation();
    const { sheet, show } = useSheet({ project });
    return (
        <>
            <RoundButton icon="more-vertical" label={t('projects.options')} onPress={() => show(Menu)} />
            {sheet}
        </>
    );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { projectsApi } from '../../api/projects';
import { MenuSheet } from '../../components/MenuSheet';
import { RoundButton } from '../../components/RoundButton';
import { useOpenScreen } from '../../hooks/useLayout';
import { useActiveMembers } from '../../hooks/useMembers';
import { useSheet } from '../../hooks/useSheet';
import { useCan } from '../../hooks/useViewer';
import { useWorkspace } from '../../hooks/useWorkspace';
import { confirm } from '../../store/confirm';
import { showDone, showError } from '../../utils/feedback';
import { ProjectSheet } from './ProjectSheet';

function Menu({ project: { id, name, archived, memberIds }, show, onClose }) {
    const { t } = useTranslation();
    const { perform, memberId } = useWorkspace();
    const navigation = useNavigation();
    const openScreen = useOpenScreen();
    const [canEdit, canDelete] = [useCan('edit', 'project'), useCan('delete', 'project')];
    const isLast = useActiveMembers(memberIds).length === 1;

    const toggleArchived = () =>
        perform(projectsApi.edit(id, { archived: !archived })).then(
            () => showDone(t(archived ? 'projects.restored' : 'projects.archived')),
            showError,
        );

    const takesItAway = (icon, key, note, call) => ({
        icon,
        title: t(`projects.${key}`),
        isDanger: true,
        async onPress() {
            const question = { title: t(`projects.${key}Title`, { name }), message: t(`projects.${note}`) };
            if (!(await confirm({ ...question, action: t(`projects.${key}`), isDestructive: true }))) return;
            await perform(call).then(() => navigation.goBack(), showError);
        },
    });

    const items = [
        { icon: 'info', title: t('projects.about'), onPress: () => openScreen('ProjectAbout', { id }) },
        canEdit && !archived && { icon: 'edit-2', title: t('projects.edit'), onPress: () => show(ProjectSheet) },
        canEdit && {
            icon: archived ? 'rotate-ccw' : 'archive',
            title: t(archived ? 'projects.restore' : 'projects.archive'),
            onPress: toggleArchived,
        },
        takesItAway(
            'log-out',
            'leave',
            isLast ? 'leaveLastNote' : 'leaveNote',
            projectsApi.edit(id, { removeMemberIds: [memberId] }),
        ),
        canDelete && takesItAway('trash-2', 'delete', 'deleteNote', projectsApi.remove(id)),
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

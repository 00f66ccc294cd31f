import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { projectsApi } from '../../api/projects';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Prompt } from '../../components/Prompt';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import { useAction } from '../../hooks/useAction';
import { useOpenScreen } from '../../hooks/useLayout';
import { useList } from '../../hooks/useQuery';
import { useWorkspace } from '../../hooks/useWorkspace';

function JoinableRow({ id, name }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const openScreen = useOpenScreen();
    const label = t('projects.joinNamed', { name });
    const join = useAction(() => perform(projectsApi.join(id)).then(() => openScreen('Project', { id })), {
        title: `${label}?`,
        message: t('projects.joinNote'),
        action: t('projects.join'),
    });
    return (
        <Row
            start={<Avatar icon="briefcase" />}
            title={name}
            end={<Button look="tinted" title={t('projects.join')} label={label} {...join} />}
        />
    );
}

/** For an admin: the projects that they are not in. */
export function JoinableProjects() {
    const { t } = useTranslation();
    const { queries } = useWorkspace();
    const projects = useList(projectsApi.joinable());
    // The feed says nothing of other people's projects, so the list is read again whenever it is shown.
    useEffect(() => void queries.reload(projectsApi.joinable()), [queries]);
    return (
        <QueryList
            list={projects}
            renderRow={(project) => <JoinableRow key={project.id} {...project} />}
            empty={<Prompt icon="briefcase" title={t('projects.noOthersTitle')} message={t('projects.noOthers')} />}
        />
    );
}

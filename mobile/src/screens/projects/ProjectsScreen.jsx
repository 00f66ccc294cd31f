import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { projectsApi } from '../../api/projects';
import { AddButton } from '../../components/AddButton';
import { Page } from '../../components/Page';
import { Prompt } from '../../components/Prompt';
import { QueryList } from '../../components/QueryList';
import { RoundButton } from '../../components/RoundButton';
import { SearchButton } from '../../components/SearchButton';
import { Segments } from '../../components/Segments';
import { useOpenScreen } from '../../hooks/useLayout';
import { useProjects } from '../../hooks/useProjects';
import { useList } from '../../hooks/useQuery';
import { useCan, useIsAdmin } from '../../hooks/useViewer';
import { JoinableProjects } from './JoinableProjects';
import { NoProjects } from './NoProjects';
import { ProjectSheet } from './ProjectSheet';
import { ProjectTile } from './ProjectTile';

const renderTile = (project) => <ProjectTile project={project} />;

function ActiveProjects() {
    const { t } = useTranslation();
    const projects = useProjects();
    const canCreate = useCan('create', 'project');
    const [isCreating, setIsCreating] = useState(false);
    const create = () => setIsCreating(true);
    return (
        <>
            <QueryList
                isCards
                hasAddButton={canCreate}
                list={projects}
                renderRow={renderTile}
                empty={<NoProjects onCreate={create} />}
            />
            {canCreate && projects.items.length > 0 && <AddButton label={t('projects.new')} onPress={create} />}
            {isCreating && <ProjectSheet onClose={() => setIsCreating(false)} />}
        </>
    );
}

function ArchivedProjects() {
    const { t } = useTranslation();
    const empty = <Prompt icon="archive" title={t('projects.noArchivedTitle')} message={t('projects.noArchived')} />;
    return <QueryList isCards list={useList(projectsApi.archived())} renderRow={renderTile} empty={empty} />;
}

const LISTS = { active: ActiveProjects, archived: ArchivedProjects, others: JoinableProjects };

export function ProjectsScreen() {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const [shown, setShown] = useState('active');
    const names = useIsAdmin() ? Object.keys(LISTS) : ['active', 'archived'];
    const value = names.includes(shown) ? shown : 'active';
    const List = LISTS[value];
    return (
        <Page
            title={t('projects.title')}
            actions={
                <>
                    <SearchButton />
                    <RoundButton icon="check-square" label={t('tasks.myTodos')} onPress={() => openScreen('Todos')} />
                </>
            }
            below={
                <Segments
                    options={names.map((name) => ({ value: name, label: t(`projects.lists.${name}`) }))}
                    value={value}
                    onChange={setShown}
                />
            }
        >
            <List />
        </Page>
    );
}

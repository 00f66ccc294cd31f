import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesQuery } from '@tcb/domain/search';
import { Caption } from '../../components/AppText';
import { Awaiting } from '../../components/Awaiting';
import { ChoiceChips } from '../../components/ChoiceChips';
import { SearchBox } from '../../components/forms/TextBox';
import { useAllProjects } from '../../hooks/useProjects';

const MOST_CHIPS = 5;

/** One of my open projects, over `children(project)`. A long list is narrowed by typing. */
export function ProjectChooser({ startId, children }) {
    const { t } = useTranslation();
    const projects = useAllProjects();
    const [chosenId, setChosenId] = useState(startId);
    const [query, setQuery] = useState('');
    const chosen = projects.items.find(({ id }) => id === chosenId) ?? projects.items[0];
    if (!chosen) return projects.isLoaded ? <Caption>{t('projects.inNone')}</Caption> : <Awaiting query={projects} />;

    const matches = projects.items.filter(({ name }) => matchesQuery(name, query)).slice(0, MOST_CHIPS);
    const shown = matches.includes(chosen) ? matches : [chosen, ...matches];
    return (
        <>
            {projects.items.length > MOST_CHIPS && (
                <SearchBox label={t('projects.find')} value={query} onChangeText={setQuery} />
            )}
            <ChoiceChips
                label={t('projects.one')}
                options={shown.map(({ id, name }) => ({ value: id, label: name }))}
                value={chosen.id}
                onChange={setChosenId}
            />
            {children(chosen)}
        </>
    );
}

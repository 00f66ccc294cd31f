import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { projectsApi } from '../../api/projects';
import { Awaiting } from '../../components/Awaiting';
import { Card, RowCard } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { colors } from '../../constants/theme';
import { useOpenScreen } from '../../hooks/useLayout';
import { useList } from '../../hooks/useQuery';
import { NoProjects } from '../projects/NoProjects';
import { ProjectSheet } from '../projects/ProjectSheet';

const MOST_ROWS = 3;

export function RecentProjects() {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const projects = useList(projectsApi.list());
    const [isCreating, setIsCreating] = useState(false);
    return (
        <>
            {projects.items.length === 0 ? (
                <Card>
                    {projects.isLoaded ? (
                        <NoProjects onCreate={() => setIsCreating(true)} />
                    ) : (
                        <Awaiting query={projects} />
                    )}
                </Card>
            ) : (
                <Section title={t('projects.title')} onAction={() => openScreen('Projects')}>
                    <RowCard>
                        {projects.items.slice(0, MOST_ROWS).map(({ id, name, memberIds }) => (
                            <Row
                                key={id}
                                title={name}
                                detail={t('common.members', { count: memberIds.length })}
                                end={<Glyph name="chevron-right" color={colors.muted} />}
                                onPress={() => openScreen('Project', { id })}
                            />
                        ))}
                    </RowCard>
                </Section>
            )}
            {isCreating && <ProjectSheet onClose={() => setIsCreating(false)} />}
        </>
    );
}

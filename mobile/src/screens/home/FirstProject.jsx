import { useState } from 'react';
import { Awaiting } from '../../components/Awaiting';
import { Card } from '../../components/Card';
import { useProjects } from '../../hooks/useProjects';
import { NoProjects } from '../projects/NoProjects';
import { ProjectSheet } from '../projects/ProjectSheet';

/**
 * What Home shows until the member is in a project. It also stands for Home's own failure. It has no skeleton,
 * whose going would move the shortcuts from under a thumb.
 */
export function FirstProject() {
    const projects = useProjects();
    const [isCreating, setIsCreating] = useState(false);
    return (
        <>
            {projects.items.length === 0 && (projects.isLoaded || Boolean(projects.error)) && (
                <Card>
                    {projects.isLoaded ? (
                        <NoProjects onCreate={() => setIsCreating(true)} />
                    ) : (
                        <Awaiting query={projects} />
                    )}
                </Card>
            )}
            {isCreating && <ProjectSheet onClose={() => setIsCreating(false)} />}
        </>
    );
}

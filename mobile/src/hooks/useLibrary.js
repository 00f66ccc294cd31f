import { useMemo } from 'react';
import { nameKeyOf } from '@tcb/domain/files';
import { foldersApi } from '../api/files';
import { projectsApi } from '../api/projects';
import { spacesApi } from '../api/spaces';
import { useList, useOne } from './useQuery';
import { useViewer } from './useViewer';

const byNameKey = (a, b) => (nameKeyOf(a.name) < nameKeyOf(b.name) ? -1 : 1);

/**
 * The Files of a project or a space: its `home` record, all its `folders` by name, and `may(rule, file)`,
 * which applies a rule from `domain/files.js` and is false throughout once the home is archived.
 */
export function useLibrary({ containerType, containerId }) {
    const container = useMemo(() => ({ containerType, containerId }), [containerType, containerId]);
    const isSpace = containerType === 'extranet';
    const home = useOne((isSpace ? spacesApi : projectsApi).one(containerId)).record;
    const cached = useList(foldersApi.all(container)).items;
    const folders = useMemo(
        () => cached.filter((folder) => folder.containerId === containerId).sort(byNameKey),
        [cached, containerId],
    );
    const viewer = useViewer();
    return {
        container,
        home,
        spaceId: isSpace ? containerId : undefined,
        folders,
        folderOf: (id) => folders.find((folder) => folder.id === id),
        may: (rule, file) => Boolean(viewer && home && !home.archived) && rule(viewer, file),
    };
}

import { projectsApi } from '../api/projects';
import { useEveryPage } from './useEveryPage';
import { useList } from './useQuery';

/** My projects that are not archived, newest first, a page at a time. */
export const useProjects = () => useList(projectsApi.list());

/** All of them, for a picker. */
export const useAllProjects = () => useEveryPage(useProjects());

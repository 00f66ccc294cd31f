import { projectsApi } from '../api/projects';
import { useList } from './useQuery';

/** My projects that are not archived, newest first. */
export const useProjects = () => useList(projectsApi.list());

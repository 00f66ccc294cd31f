import { useMemo } from 'react';
import { MOST_COUNTED } from '@tcb/domain/topics';
import { projectsApi } from '../api/projects';
import { spacesApi } from '../api/spaces';
import { topicsApi } from '../api/topics';
import { waitingApi } from '../api/waiting';
import { useActiveMembers } from './useMembers';
import { useAllProjects } from './useProjects';
import { useAnswer, useOne } from './useQuery';
import { useRecord } from './useRecords';
import { useSpaces } from './useSpaces';

const NONE = [];

const CONTAINER_APIS = { project: projectsApi, extranet: spacesApi };

/** The project or space that something is in, or null until it has loaded. Only one that the cache lacks is fetched. */
export function useContainer({ containerType, containerId }) {
    const query = containerId && CONTAINER_APIS[containerType].one(containerId);
    const held = useRecord(query?.type, containerId);
    useOne(!held && query);
    return held;
}

/** All of my projects and spaces that are not archived, each as `{ containerType, containerId, name }`. */
export function usePlaces() {
    const [projects, spaces] = [useAllProjects(), useSpaces()];
    const placesOf = (containerType, { items }) =>
        items.filter(({ archived }) => !archived).map(({ id, name }) => ({ containerType, containerId: id, name }));
    return {
        places: [...placesOf('project', projects), ...placesOf('extranet', spaces)],
        isLoaded: projects.isLoaded && spaces.isLoaded,
    };
}

/** The active people of a project or space, guests too, and its staff alone. */
export function useContainerPeople(container) {
    const people = useActiveMembers(container?.memberIds ?? NONE);
    return useMemo(() => ({ people, staff: people.filter((person) => !person.isGuest) }), [people]);
}

/** For showing a count that the server stops at `MOST_COUNTED`. */
export const cappedCount = (count) => (count >= MOST_COUNTED ? `${MOST_COUNTED - 1}+` : count);

/** Across all my projects and spaces. Undefined until it is known. */
export const useUnreadTopicCount = () => cappedCount(useAnswer(topicsApi.unreadCount()).answer?.count);

/** What waits on me, oldest first, in the shape of a `useList`. */
export function useWaiting() {
    const { answer, ...status } = useAnswer(waitingApi.list());
    return { ...status, items: answer?.items ?? NONE, isPartial: Boolean(answer?.isPartial) };
}

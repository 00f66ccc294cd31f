import { useMemo } from 'react';
import { projectsApi } from '../api/projects';
import { spacesApi } from '../api/spaces';
import { topicsApi } from '../api/topics';
import { waitingApi } from '../api/waiting';
import { useActiveMembers } from './useMembers';
import { useAnswer, useOne } from './useQuery';

const NONE = [];

const CONTAINER_APIS = { project: projectsApi, extranet: spacesApi };

/** The project or space that a topic is in, or null until it has loaded. */
export const useContainer = ({ containerType, containerId }) =>
    useOne(containerId && CONTAINER_APIS[containerType].one(containerId)).record;

/** The active people of a project or space, guests too, and its staff alone. */
export function useContainerPeople(container) {
    const people = useActiveMembers(container?.memberIds ?? NONE);
    return useMemo(() => ({ people, staff: people.filter((person) => !person.isGuest) }), [people]);
}

/** Across all my projects and spaces. Undefined until it is known. */
export const useUnreadTopicCount = () => useAnswer(topicsApi.unreadCount()).answer?.count;

/** What waits on me, oldest first, in the shape of a `useList`. */
export function useWaiting() {
    const { answer, ...status } = useAnswer(waitingApi.list());
    return { ...status, items: answer?.items ?? NONE, isPartial: Boolean(answer?.isPartial) };
}

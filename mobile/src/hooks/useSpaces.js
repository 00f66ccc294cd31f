import { t } from 'i18next';
import { useMemo } from 'react';
import { spacesApi } from '../api/spaces';
import { dotted } from '../utils/dotted';
import { useActiveMembers } from './useMembers';
import { useAnswer, useList, useOne } from './useQuery';

const NOBODY = [];

const openFirstByName = (a, b) => a.archived - b.archived || a.name.localeCompare(b.name);

/** My spaces by name, the archived ones last. */
export function useSpaces() {
    const spaces = useList(spacesApi.all());
    return { ...spaces, items: useMemo(() => [...spaces.items].sort(openFirstByName), [spaces.items]) };
}

export const useSpace = (id) => useOne(id && spacesApi.one(id));

export const useGuestsOf = (space) => useActiveMembers(space?.guestIds ?? NOBODY);

export function useGuestNames(space) {
    const names = useGuestsOf(space).map((guest) => guest.displayName);
    return names.join(', ') || t('spaces.guestCount', { count: 0 });
}

/** For a `PeopleField` that mixes firms: each guest's `detail` names their spaces. */
export function useWithSpaceNames(people) {
    const spaces = useSpaces().items;
    const namesOf = ({ id }) => spaces.filter(({ guestIds }) => guestIds.includes(id)).map(({ name }) => name);
    return people.map((person) =>
        person.isGuest ? { ...person, detail: dotted(...namesOf(person), person.email) } : person,
    );
}

export const useStaffOf = (space) => useActiveMembers(space?.staffIds ?? NOBODY);

export const useSpaceSummaries = () => useAnswer(spacesApi.summaries()).answer?.items ?? NOBODY;

/** For a badge: the unread items of all my spaces. */
export const useUnreadInSpaces = () => useSpaceSummaries().reduce((sum, { unread }) => sum + unread, 0);

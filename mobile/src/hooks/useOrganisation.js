import { useMemo } from 'react';
import { inTreeOrder } from '@tcb/domain/organisation';
import { unitsApi } from '../api/organisation';
import { useList } from './useQuery';
import { useWorkspace } from './useWorkspace';

/** The 'department's or 'rank's in their order, each with its `depth`. Guests have none. */
export function useUnits(type) {
    const { isGuest } = useWorkspace();
    const units = useList(!isGuest && unitsApi[type].all());
    const items = useMemo(() => inTreeOrder(units.items), [units.items]);
    return { ...units, items };
}

/** Returns a function that gives a member's place in the organisation, such as "Site lead · Electrics". */
export function usePlacements() {
    const { items: ranks } = useUnits('rank');
    const { items: departments } = useUnits('department');
    return useMemo(() => {
        const names = new Map([...ranks, ...departments].map(({ id, name }) => [id, name]));
        return ({ rankId, departmentId }) => [names.get(rankId), names.get(departmentId)].filter(Boolean).join(' · ');
    }, [ranks, departments]);
}

import { useEffect } from 'react';
import { keepQuiet } from '../store/alerts/quietGroups';
import { useIsInFront } from './useIsInFront';

/** Raises no alert for a group of notifications, such as `thread:<id>`, while this screen is looked at. */
export function useQuietFor(group) {
    const isInFront = useIsInFront();
    useEffect(() => (group && isInFront ? keepQuiet(group) : undefined), [group, isInFront]);
}

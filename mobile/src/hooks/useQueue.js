import { useCallback } from 'react';
import { feelTap } from '../device/haptics';
import { showError } from '../utils/feedback';
import { useWorkspace } from './useWorkspace';

/** Puts a write in the outbox for a tap that waits for nothing. */
export function useQueue() {
    const { outbox } = useWorkspace();
    return useCallback(
        (call) => {
            feelTap();
            outbox.add(call).catch(showError);
        },
        [outbox],
    );
}

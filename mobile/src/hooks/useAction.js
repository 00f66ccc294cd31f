import { useState } from 'react';
import { confirm } from '../store/confirm';
import { showError } from '../utils/feedback';

/**
 * For a button that calls the server: spread the result onto it. A failure shows as a toast.
 * With a `question`, as `confirm` takes it, the action waits for a yes.
 */
export function useAction(action, question) {
    const [isBusy, setIsBusy] = useState(false);
    async function onPress() {
        if (question && !(await confirm(question))) return;
        setIsBusy(true);
        try {
            await action();
        } catch (error) {
            showError(error);
        } finally {
            setIsBusy(false);
        }
    }
    return { onPress, isBusy };
}

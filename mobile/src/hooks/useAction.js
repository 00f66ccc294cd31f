import { useState } from 'react';
import { showError } from '../utils/feedback';

/** For a button that calls the server: spread the result onto it. A failure shows as a toast. */
export function useAction(action) {
    const [isBusy, setIsBusy] = useState(false);
    async function onPress() {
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

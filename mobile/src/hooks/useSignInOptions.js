import { accountApi } from '../api/account';
import { useAccountCall } from './useAccountCall';

const OPTIONS = accountApi.options();

/** The server's `{ sendsMail, needsInvite }`. If it cannot be asked, every way in stays on offer. */
export function useSignInOptions() {
    const { answer, error } = useAccountCall(OPTIONS);
    return answer ?? { sendsMail: Boolean(error), needsInvite: false };
}

import { useTranslation } from 'react-i18next';
import { confirm } from '../store/confirm';
import { countUnsent, signOut } from '../store/session';
import { useAction } from './useAction';

/** Signing out wipes the device, so it asks first if anything is still unsent. It may lead on to a `path`. */
export function useSignOut(path) {
    const { t } = useTranslation();
    return useAction(async () => {
        const count = await countUnsent();
        const warning = {
            title: t('account.unsentTitle'),
            message: t('account.unsent', { count }),
            action: t('account.signOut'),
            isDestructive: true,
        };
        if (count === 0 || (await confirm(warning))) await signOut(path);
    });
}

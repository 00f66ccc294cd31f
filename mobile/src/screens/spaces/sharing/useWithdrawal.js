import { useTranslation } from 'react-i18next';
import { spacesApi } from '../../../api/spaces';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { confirm } from '../../../store/confirm';

/** Returns a function that asks, then takes a 'task' or a 'file' out of a space. It resolves with whether it did. */
export function useWithdrawal(itemType) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    return async (space, itemId) => {
        const question = {
            title: `${t('spaces.withdrawFrom', space)}?`,
            message: t(`spaces.withdrawWarning.${itemType}`),
            action: t('spaces.withdraw'),
            isDestructive: true,
        };
        if (!(await confirm(question))) return false;
        await perform(spacesApi.withdraw(space.id, itemType, itemId));
        return true;
    };
}

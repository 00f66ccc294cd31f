import { useTranslation } from 'react-i18next';
import { copyText } from '../device/clipboard';
import { showDone } from '../utils/feedback';
import { useAction } from './useAction';

/** The action that puts `text` on the clipboard and says so. */
export function useCopy(text) {
    const { t } = useTranslation();
    return useAction(async () => {
        await copyText(text);
        showDone(t('common.copied'));
    });
}

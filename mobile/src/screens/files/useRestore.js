import { useTranslation } from 'react-i18next';
import { filesApi } from '../../api/files';
import { useAction } from '../../hooks/useAction';
import { useWorkspace } from '../../hooks/useWorkspace';
import { showDone } from '../../utils/feedback';

export function useRestore(file) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    return useAction(() => perform(filesApi.restore(file.id)).then(() => showDone(t('files.restored', file))));
}

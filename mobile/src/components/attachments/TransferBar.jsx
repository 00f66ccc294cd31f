import { useTranslation } from 'react-i18next';
import { useFileActions, useQueuedUpload, useTransferOf } from '../../hooks/useFileContent';
import { useWorkspace } from '../../hooks/useWorkspace';
import { cancelUpload } from '../../store/files/uploads';
import { showError } from '../../utils/feedback';
import { ProgressBar } from '../ProgressBar';

/** Shows nothing unless the file is moving. */
export function TransferBar({ file, ...props }) {
    const { t } = useTranslation();
    const transfer = useTransferOf(file);
    if (!transfer) return null;
    return <ProgressBar isBare percent={transfer.progress * 100} label={t('files.progress', file)} {...props} />;
}

/** The props of the button that cancels a file's upload or download, or retries its upload. Null if it needs none. */
export function useTransferButton(file) {
    const { t } = useTranslation();
    const workspace = useWorkspace();
    const write = useQueuedUpload(file.id);
    const transfer = useTransferOf(file);
    if (write?.failure) {
        const onPress = () => workspace.outbox.retry(write.key).catch(showError);
        return { icon: 'rotate-cw', label: t('files.retryUpload', file), onPress };
    }
    if (!write && !transfer) return null;
    const onPress = () => (write ? cancelUpload(workspace, write).catch(showError) : transfer.cancel());
    return { icon: 'x', label: t('files.cancelTransfer', file), onPress };
}

/** The same, for a button that saves the file the rest of the time. */
export function useSaveButton(file) {
    const { t } = useTranslation();
    const { save } = useFileActions();
    return (
        useTransferButton(file) ?? { icon: 'download', label: t('files.saveNamed', file), onPress: () => save(file) }
    );
}

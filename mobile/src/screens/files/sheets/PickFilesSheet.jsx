import { mayManageFile } from '@tcb/domain/files';
import { filesApi } from '../../../api/files';
import { Thumbnail } from '../../../components/attachments/Thumbnail';
import { useList } from '../../../hooks/useQuery';
import { useViewer } from '../../../hooks/useViewer';
import { fileFacts } from '../../../utils/files';
import { FromProjectSheet } from '../../spaces/sharing/FromProjectSheet';
import { FilePreviews } from './FilePreviews';

const FILES = {
    type: 'file',
    useUnshared(projectId, spaceId) {
        const viewer = useViewer();
        const files = useList(filesApi.inProject(projectId));
        const isOffered = (file) => mayManageFile(viewer, file) && !file.sharedSpaceIds.includes(spaceId);
        return { ...files, items: files.items.filter(isOffered) };
    },
    rowOf: (file) => ({ start: <Thumbnail file={file} />, title: file.name, detail: fileFacts(file) }),
    renderPreview: (files) => <FilePreviews files={files} />,
};

export const PickFilesSheet = ({ library, onClose }) => (
    <FromProjectSheet space={library.home} kind={FILES} onClose={onClose} />
);

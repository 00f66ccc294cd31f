import { useTranslation } from 'react-i18next';
import { can } from '@tcb/domain/access';
import { foldersApi } from '../../../api/files';
import { usePickChoices } from '../../../components/attachments/AttachButton';
import { MenuSheet } from '../../../components/MenuSheet';
import { SharedBanner } from '../../../components/SharedBanner';
import { useFileActions } from '../../../hooks/useFileContent';
import { useOpenScreen } from '../../../hooks/useLayout';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { archiveOf } from '../../../store/files/downloads';
import { showError } from '../../../utils/feedback';
import { AskForFileSheet } from './AskForFileSheet';
import { MoveSheet } from './MoveSheet';
import { NewFolderSheet, RenameSheet } from './NameSheets';
import { PickFilesSheet } from './PickFilesSheet';

const hasRight = (right) => (viewer) => can(viewer, right, 'file');

function useArchiveChoice({ container, home }, folder) {
    const { t } = useTranslation();
    const workspace = useWorkspace();
    const { saveDownload } = useFileActions();
    return (
        home && {
            icon: 'download',
            title: t(folder ? 'files.downloadFolder' : 'files.downloadAll'),
            detail: t('files.zipHint'),
            onPress: () =>
                saveDownload(archiveOf(workspace, container, { folderId: folder?.id, name: (folder ?? home).name })),
        }
    );
}

/** What can be added to the open `folder`. */
export function AddMenu({ library: { home, spaceId, may }, folder, picker, show, onClose }) {
    const { t } = useTranslation();
    const canOrganise = may(hasRight('create'));
    const items = [
        ...usePickChoices(picker),
        // A share arrives at the top level.
        canOrganise &&
            spaceId &&
            !folder && { icon: 'share-2', title: t('files.shareFromProject'), onPress: () => show(PickFilesSheet) },
        canOrganise && { icon: 'folder-plus', title: t('files.newFolder'), onPress: () => show(NewFolderSheet) },
        canOrganise &&
            home.guestIds?.length > 0 && {
                icon: 'inbox',
                title: t('files.askForFile'),
                onPress: () => show(AskForFileSheet),
            },
    ];
    return (
        <MenuSheet title={t('files.add')} items={items} onClose={onClose}>
            {spaceId && <SharedBanner spaceId={spaceId} />}
        </MenuSheet>
    );
}

/** For the open `folder`, or the top level. */
export function PlaceMenu({ library, folder, onClose }) {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const { containerType, containerId } = library.container;
    const items = [
        useArchiveChoice(library, folder),
        {
            icon: 'trash-2',
            title: t('files.bin'),
            onPress: () => openScreen('FileBin', { containerType, id: containerId }),
        },
    ];
    return <MenuSheet title={folder?.name ?? t('files.top')} items={items} onClose={onClose} />;
}

/** For a folder's row. */
export function FolderMenu({ library, folder, show, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const canEdit = library.may(hasRight('edit'));
    const items = [
        useArchiveChoice(library, folder),
        canEdit && {
            icon: 'edit-2',
            title: t('files.rename'),
            onPress: () => show(RenameSheet, { entry: folder, isFolder: true }),
        },
        canEdit && {
            icon: 'corner-up-right',
            title: t('files.move'),
            onPress: () => show(MoveSheet, { entry: folder, isFolder: true }),
        },
        library.may((viewer) => viewer.id === folder.createdBy || can(viewer, 'delete', 'file')) && {
            icon: 'trash-2',
            title: t('files.deleteFolder'),
            isDanger: true,
            onPress: () => perform(foldersApi.remove(folder.id)).catch(showError),
        },
    ];
    return <MenuSheet title={folder.name} items={items} onClose={onClose} />;
}

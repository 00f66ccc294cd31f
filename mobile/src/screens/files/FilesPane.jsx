import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { mayUpload } from '@tcb/domain/files';
import { FILE_SORTS } from '@tcb/domain/schemas/files';
import { filesApi } from '../../api/files';
import { AddButton } from '../../components/AddButton';
import { Glyph } from '../../components/Glyph';
import { MenuSheet } from '../../components/MenuSheet';
import { Prompt } from '../../components/Prompt';
import { QueryList } from '../../components/QueryList';
import { useIsSegmentShown } from '../../components/SegmentPager';
import { SharedBanner } from '../../components/SharedBanner';
import { space } from '../../constants/theme';
import { onDismissKey } from '../../device/keys';
import { useDrops } from '../../hooks/useFilePicker';
import { useSeenGroup } from '../../hooks/useInbox';
import { useIsInFront } from '../../hooks/useIsInFront';
import { useOpenScreen } from '../../hooks/useLayout';
import { useLibrary } from '../../hooks/useLibrary';
import { useLibraryUploads } from '../../hooks/useLibraryUploads';
import { useList } from '../../hooks/useQuery';
import { useSheet } from '../../hooks/useSheet';
import { confirm } from '../../store/confirm';
import { ArchiveProgress, FolderBar } from './FolderBar';
import { FileRow, FolderRow } from './LibraryRows';
import { OpenRequests } from './OpenRequests';
import { QueuedUploads, useQueuedUploads } from './QueuedUploads';
import { AddMenu, FolderMenu, PlaceMenu } from './sheets/FolderMenus';
import { FileMenu } from './sheets/FileMenu';
import { VersionSheet } from './sheets/VersionSheet';

const kindOf = (entry) => (entry.mime ? 'file' : 'folder');

/** The Files segment of a project or a space. */
export function FilesPane(props) {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const library = useLibrary(props);
    const { container, home, spaceId, folders, folderOf, may } = library;
    const [chosenId, setFolderId] = useState(null);
    const [sort, setSort] = useState(FILE_SORTS[0]);
    const folder = folderOf(chosenId);
    const folderId = folder?.id ?? null;
    const files = useList(filesApi.inFolder(container, folderId, sort));
    const uploads = useLibraryUploads(library, folderId);
    const queued = useQueuedUploads(({ containerId }) => containerId === container.containerId);
    const { sheet, show } = useSheet({ library, folder });
    const canAdd = may(mayUpload);

    // A slip of the hand must not show guests the wrong thing.
    async function acceptDrop(picked) {
        const title = t('files.dropTitle', { count: picked.length, name: picked[0].name });
        const question = { title, message: t('files.dropMessage', home), action: t('files.upload') };
        if (!spaceId || (await confirm(question))) uploads.accept(picked);
    }
    const isInSight = [useIsSegmentShown(), useIsInFront()].every(Boolean);
    useDrops({ accept: acceptDrop }, canAdd && isInSight);

    useSeenGroup(spaceId && isInSight && `files:${spaceId}`);

    // Android's back button goes up a folder before it leaves the screen.
    const aboveId = isInSight ? folder?.parentId : undefined;
    useEffect(() => (aboveId === undefined ? undefined : onDismissKey(() => setFolderId(aboveId))), [aboveId]);

    const entries = [
        ...folders.filter(({ parentId }) => parentId === folderId),
        ...files.items.filter((file) => file.folderId === folderId && !file.deletedAt),
    ];

    const sorts = FILE_SORTS.map((value) => ({
        title: t(`files.sorts.${value}`),
        end: value === sort && <Glyph name="check" />,
        onPress: () => setSort(value),
    }));
    const add = () => show(AddMenu, { picker: uploads });

    const header = (
        <View style={styles.header}>
            {home?.guestIds?.length > 0 && <SharedBanner spaceId={spaceId} />}
            {spaceId && <OpenRequests spaceId={spaceId} may={may} />}
            <QueuedUploads writes={queued} />
            <ArchiveProgress container={container} />
            <FolderBar
                folder={folder}
                parent={folderOf(folder?.parentId)}
                sort={sort}
                onOpen={setFolderId}
                onSort={() => show(MenuSheet, { title: t('files.sortBy'), items: sorts })}
                onMenu={() => show(PlaceMenu)}
            />
        </View>
    );

    const renderRow = (entry) =>
        kindOf(entry) === 'file' ? (
            <FileRow
                file={entry}
                onPress={() => openScreen('File', { id: entry.id })}
                onMenu={() => show(FileMenu, { file: entry })}
            />
        ) : (
            <FolderRow
                folder={entry}
                onPress={() => setFolderId(entry.id)}
                onMenu={() => show(FolderMenu, { folder: entry })}
            />
        );

    return (
        <>
            <QueryList
                hasAddButton={canAdd}
                list={{ ...files, items: entries }}
                getItemType={kindOf}
                header={header}
                renderRow={renderRow}
                empty={
                    <Prompt
                        icon="folder"
                        title={t(folder ? 'files.emptyFolder' : 'files.emptyTitle')}
                        message={t('files.emptyHint')}
                        action={t('files.add')}
                        onAction={canAdd ? add : undefined}
                    />
                }
            />
            {canAdd && (entries.length > 0 || !files.isLoaded) && <AddButton label={t('files.add')} onPress={add} />}
            {sheet}
            {uploads.clash && (
                <VersionSheet key={uploads.clash.item.file.id} {...uploads.clash} onClose={uploads.settleClash} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    header: { padding: space.sm, gap: space.md },
});

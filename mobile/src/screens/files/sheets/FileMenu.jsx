import { useTranslation } from 'react-i18next';
import { mayDeleteFile, mayEditFile, mayManageFile, mayWithdrawFile } from '@tcb/domain/files';
import { filesApi } from '../../../api/files';
import { usePickChoices } from '../../../components/attachments/AttachButton';
import { MenuSheet } from '../../../components/MenuSheet';
import { canShareFiles } from '../../../device/downloads';
import { useAction } from '../../../hooks/useAction';
import { useFileActions } from '../../../hooks/useFileContent';
import { useFilePicker } from '../../../hooks/useFilePicker';
import { useCan, useViewer } from '../../../hooks/useViewer';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { showDone, showError } from '../../../utils/feedback';
import { useWithdrawal } from '../../spaces/sharing/useWithdrawal';
import { CopySheet } from './CopySheet';
import { MoveSheet } from './MoveSheet';
import { RenameSheet } from './NameSheets';
import { ShareSheet } from './ShareSheet';
import { VersionSheet } from './VersionSheet';

export function VersionSourceMenu({ file, show, onClose }) {
    const { t } = useTranslation();
    const picker = useFilePicker({ multiple: false, onItems: ([item]) => show(VersionSheet, { file, item }) });
    return <MenuSheet title={t('files.newVersion')} items={usePickChoices(picker)} onClose={onClose} />;
}

/** `onGone` is called once the file has left its place. */
export function FileMenu({ library: { may, home, spaceId }, file, show, onGone, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const { save, share } = useFileActions();
    const viewer = useViewer();
    const withdraw = useWithdrawal('file');
    const isShare = Boolean(file.sourceId);
    const [canEdit, canManage, canDelete] = [mayEditFile, mayManageFile, mayDeleteFile].map((rule) => may(rule, file));
    const canCopy = useCan('create', 'file') && Boolean(spaceId) && !isShare;

    const moveToBin = useAction(
        async () => {
            await perform(filesApi.remove(file.id));
            showDone(t('files.binned', file));
            onGone?.();
        },
        file.shareCount > 0 && {
            title: t('files.binTitle', file),
            message: t('files.binShared', { count: file.shareCount }),
            action: t('files.toBin'),
            isDestructive: true,
        },
    );

    const leadsTo = (icon, title, Component) => ({
        icon,
        title: t(title),
        onPress: () => show(Component, { file, entry: file }),
    });
    const items = [
        { icon: 'download', title: t('files.save'), onPress: () => save(file) },
        canShareFiles && { icon: 'share', title: t('files.sendCopy'), onPress: () => share(file) },
        canManage && !isShare && leadsTo('upload', 'files.newVersion', VersionSourceMenu),
        canManage && !spaceId && leadsTo('share-2', 'files.share', ShareSheet),
        canCopy && leadsTo('copy', 'files.copyToProject', CopySheet),
        canEdit && !isShare && leadsTo('edit-2', 'files.rename', RenameSheet),
        canEdit && leadsTo('corner-up-right', 'files.move', MoveSheet),
        canDelete &&
            !isShare && {
                icon: 'trash-2',
                title: t('files.toBin'),
                isDanger: true,
                onPress: moveToBin.onPress,
            },
        // Also in an archived space, since it only takes something away from guests.
        isShare &&
            home &&
            mayWithdrawFile(viewer, file) && {
                icon: 'eye-off',
                title: t('spaces.withdraw'),
                isDanger: true,
                onPress: () => withdraw(home, file.id).then((isDone) => isDone && onGone?.(), showError),
            },
    ];
    return <MenuSheet title={file.name} items={items} onClose={onClose} />;
}

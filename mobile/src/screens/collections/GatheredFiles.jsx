import { useLinkTo } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { filesApi } from '../../api/files';
import { PictureTile } from '../../components/attachments/PictureTile';
import { PictureViewer } from '../../components/attachments/PictureViewer';
import { Thumbnail } from '../../components/attachments/Thumbnail';
import { TransferBar, useSaveButton } from '../../components/attachments/TransferBar';
import { Prompt } from '../../components/Prompt';
import { QueryList } from '../../components/QueryList';
import { RoundButton } from '../../components/RoundButton';
import { space } from '../../constants/theme';
import { useIsWide } from '../../hooks/useLayout';
import { useList } from '../../hooks/useQuery';
import { useRecord } from '../../hooks/useRecords';
import { briefTime } from '../../utils/dates';
import { dotted } from '../../utils/dotted';
import { sizeLabel } from '../../utils/files';
import { EntryRow } from '../files/LibraryRows';

/** Leads to the message, topic or task that a file is attached to, or else to the file's own screen. */
function useOpenOrigin() {
    const linkTo = useLinkTo();
    return (file) => linkTo(file.origin?.link ?? `/files/${file.id}`);
}

function Nothing({ icon, kind }) {
    const { t } = useTranslation();
    return <Prompt icon={icon} title={t(`files.collections.none.${kind}`)} message={t('files.collections.hint')} />;
}

function GatheredRow({ file }) {
    const openOrigin = useOpenOrigin();
    const home = useRecord(file.containerType === 'extranet' ? 'space' : 'project', file.containerId);
    return (
        <EntryRow
            start={<Thumbnail file={file} />}
            name={file.name}
            detail={dotted(sizeLabel(file.sizeBytes), briefTime(file.createdAt), file.origin?.title ?? home?.name)}
            end={<RoundButton look="plain" {...useSaveButton(file)} />}
            onPress={() => openOrigin(file)}
        >
            <TransferBar file={file} />
        </EntryRow>
    );
}

export function GatheredFiles({ project }) {
    return (
        <QueryList
            list={useList(filesApi.gathered('document', project?.id))}
            renderRow={(file) => <GatheredRow file={file} />}
            empty={<Nothing icon="file-text" kind="files" />}
        />
    );
}

export function GatheredImages({ project }) {
    const { t } = useTranslation();
    const openOrigin = useOpenOrigin();
    const images = useList(filesApi.gathered('image', project?.id));
    const [viewedId, setViewedId] = useState(null);
    const viewed = images.items.findIndex(({ id }) => id === viewedId);
    const close = () => setViewedId(null);

    function leaveFor(file) {
        close();
        openOrigin(file);
    }
    return (
        <>
            <QueryList
                list={images}
                numColumns={useIsWide() ? 5 : 3}
                renderRow={(file) => (
                    <View style={styles.cell}>
                        <PictureTile file={file} onPress={() => setViewedId(file.id)} />
                    </View>
                )}
                empty={<Nothing icon="image" kind="images" />}
            />
            {viewed >= 0 && (
                <PictureViewer
                    pictures={images.items}
                    startAt={viewed}
                    renderAction={(file) => (
                        <RoundButton
                            icon="corner-up-left"
                            label={t('files.collections.goTo')}
                            onPress={() => leaveFor(file)}
                        />
                    )}
                    onClose={close}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    cell: { flexDirection: 'row', padding: space.xs },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { filesApi } from '../../../api/files';
import { AppText } from '../../../components/AppText';
import { Thumbnail } from '../../../components/attachments/Thumbnail';
import { Row } from '../../../components/Row';
import { space } from '../../../constants/theme';
import { useAnswer } from '../../../hooks/useQuery';
import { PreviewPanel } from '../../spaces/sharing/PreviewPanel';

function CurrentOf({ file }) {
    const { t } = useTranslation();
    const { versions = [] } = useAnswer(filesApi.history(file.id)).answer ?? {};
    const note = versions.find(({ versionNumber }) => versionNumber === file.versionNumber)?.note;
    return (
        <View>
            <Row
                start={<Thumbnail file={file} />}
                title={file.name}
                lines={2}
                detail={t('files.version', { number: file.versionNumber })}
            />
            {Boolean(note) && <AppText style={styles.note}>{note}</AppText>}
        </View>
    );
}

/** Files as guests would get them. A version's note goes along, and may have been written for colleagues. */
export function FilePreviews({ files }) {
    const { t } = useTranslation();
    return (
        <PreviewPanel note={t('files.shareHint')}>
            {files.map((file) => (
                <CurrentOf key={file.id} file={file} />
            ))}
        </PreviewPanel>
    );
}

const styles = StyleSheet.create({
    note: { paddingHorizontal: space.md, paddingBottom: space.sm },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Thumbnail } from '../../components/attachments/Thumbnail';
import { TransferBar, useTransferButton } from '../../components/attachments/TransferBar';
import { Card } from '../../components/Card';
import { RoundButton } from '../../components/RoundButton';
import { colors, space } from '../../constants/theme';
import { useTransferOf } from '../../hooks/useFileContent';
import { useWrites } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { showError } from '../../utils/feedback';
import { sizeLabel } from '../../utils/files';

const MOST_SHOWN = 5;

function UploadRow({ write: { key, file, failure } }) {
    const { t } = useTranslation();
    const { outbox } = useWorkspace();
    const isMoving = Boolean(useTransferOf(file));
    const button = useTransferButton(file);
    const state = `${t(isMoving ? 'files.sending' : 'files.waitingToUpload')} · ${sizeLabel(file.sizeBytes)}`;
    const discard = () => outbox.discard(key).catch(showError);
    return (
        <View style={styles.row}>
            <Thumbnail file={file} />
            <View style={styles.words}>
                <AppText variant="item" numberOfLines={1}>
                    {file.name}
                </AppText>
                <Caption color={failure ? colors.errorText : colors.muted}>{failure?.message ?? state}</Caption>
                <TransferBar file={file} />
            </View>
            {button && <RoundButton look="plain" {...button} />}
            {failure && (
                <RoundButton look="quiet" icon="trash-2" label={t('files.discardUpload', file)} onPress={discard} />
            )}
        </View>
    );
}

export const useQueuedUploads = (goesHere) =>
    useWrites((write) => write.kind === 'upload' && Boolean(write.fields) && goesHere(write.fields));

/** Uploads in the outbox. Each that has failed is shown, and the first few of the rest. */
export function QueuedUploads({ writes }) {
    const { t } = useTranslation();
    if (writes.length === 0) return null;
    const waiting = writes.filter((write) => !write.failure);
    const shown = [...waiting.slice(0, MOST_SHOWN), ...writes.filter((write) => write.failure)];
    return (
        <Card style={styles.card}>
            {waiting.length > 1 && <AppText variant="label">{t('files.uploading', { count: waiting.length })}</AppText>}
            {shown.map((write) => (
                <UploadRow key={write.key} write={write} />
            ))}
            {waiting.length > MOST_SHOWN && (
                <Caption>{t('common.andMore', { count: waiting.length - MOST_SHOWN })}</Caption>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: space.md, paddingRight: space.xs },
    row: { flexDirection: 'row', alignItems: 'center' },
    words: { flex: 1, marginLeft: space.md },
});

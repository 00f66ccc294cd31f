import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { versionNoteSchema } from '@tcb/domain/schemas/files';
import { filesApi } from '../../../api/files';
import { AppText } from '../../../components/AppText';
import { Thumbnail } from '../../../components/attachments/Thumbnail';
import { Button } from '../../../components/Button';
import { FormSheet } from '../../../components/forms/FormSheet';
import { Labelled } from '../../../components/forms/Labelled';
import { TextField } from '../../../components/forms/TextField';
import { Row } from '../../../components/Row';
import { SharedBanner } from '../../../components/SharedBanner';
import { space } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { useAnswer } from '../../../hooks/useQuery';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useGuestNames, useSpace } from '../../../hooks/useSpaces';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { queueUploads } from '../../../store/files/uploads';
import { kindAndSize } from '../../../utils/files';

function GuestsOfSpace({ spaceId }) {
    const { record } = useSpace(spaceId);
    const names = useGuestNames(record);
    return record && !record.archived ? <SharedBanner text={`${record.name}: ${names}`} /> : null;
}

function Recipients({ file }) {
    const { t } = useTranslation();
    const { isGuest } = useWorkspace();
    const { isLoaded, answer } = useAnswer(file.shareCount > 0 && filesApi.history(file.id));
    const places = file.containerType === 'extranet' ? [file] : (answer?.shares ?? []);
    const count = file.shareCount - places.length;
    if (isGuest || (places.length === 0 && count === 0)) return null;
    return (
        <Labelled label={t('files.willGet')}>
            {places.map(({ containerId }) => (
                <GuestsOfSpace key={containerId} spaceId={containerId} />
            ))}
            {count > 0 && <SharedBanner text={t(isLoaded ? 'files.hiddenSpaces' : 'files.spaceCount', { count })} />}
        </Labelled>
    );
}

/** Asks what changed, then `save(note)` makes `content` the next version of `file`. `keepBoth` offers a new file instead. */
export function NextVersionSheet({ file, content, uri, notice, action, save, keepBoth, onClose }) {
    const { t } = useTranslation();
    const number = file.versionNumber + 1;
    const form = useSchemaForm(versionNoteSchema, { note: '' }, ({ note }) => save(note).then(onClose));
    const keeping = useAction(() => keepBoth().then(onClose));
    return (
        <FormSheet
            title={t('files.nextVersion', { number, name: file.name })}
            form={form}
            action={t(action, { number })}
            onClose={onClose}
        >
            {notice && <AppText>{notice}</AppText>}
            <View style={styles.picked}>
                <Row
                    start={<Thumbnail file={content} uri={uri} />}
                    title={content.name}
                    detail={kindAndSize(content)}
                />
            </View>
            <TextField name="note" label={t('files.note')} hint={t('files.noteHint')} multiline />
            <Recipients file={file} />
            {keepBoth && <Button look="outline" title={t('files.keepBoth')} {...keeping} />}
        </FormSheet>
    );
}

/** The same for a picked `item`, whose upload is queued. With `keepBoth`, its name is taken. */
export function VersionSheet({ file, item, ...sheet }) {
    const { t } = useTranslation();
    const workspace = useWorkspace();
    // With its container, so that the folder's list shows its progress too.
    const fields = { versionOf: file.id, containerType: file.containerType, containerId: file.containerId };
    return (
        <NextVersionSheet
            file={file}
            content={item.file}
            uri={item.source.uri}
            notice={sheet.keepBoth && t('files.nameTaken', file)}
            action="files.uploadVersion"
            save={(note) => queueUploads(workspace, [item], { ...fields, note })}
            {...sheet}
        />
    );
}

const styles = StyleSheet.create({
    picked: { marginHorizontal: -space.md, marginVertical: -space.sm },
});

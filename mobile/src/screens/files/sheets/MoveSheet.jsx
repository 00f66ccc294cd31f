import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { filesApi, foldersApi } from '../../../api/files';
import { Glyph } from '../../../components/Glyph';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { space } from '../../../constants/theme';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { showDone, showError } from '../../../utils/feedback';

/** The whole tree of folders, less the one that is moving. */
export function MoveSheet({ library: { folders }, entry, isFolder, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const currentId = isFolder ? entry.parentId : entry.folderId;

    async function moveTo({ id, name }) {
        await perform(
            isFolder ? foldersApi.edit(entry.id, { parentId: id }) : filesApi.edit(entry.id, { folderId: id }),
        );
        showDone(t('files.moved', { name }));
        onClose();
    }

    const choicesFrom = (place, depth) => [
        {
            key: place.id ?? 'top',
            start: <Glyph name="folder" style={{ marginLeft: depth * space.lg }} />,
            title: place.name,
            label: t('files.moveHere', place),
            disabled: place.id === currentId,
            onPress: () => moveTo(place).catch(showError),
        },
        ...folders
            .filter(({ id, parentId }) => parentId === place.id && id !== entry.id)
            .flatMap((child) => choicesFrom(child, depth + 1)),
    ];
    const choices = choicesFrom({ id: null, name: t('files.top') }, 0);

    return (
        <Sheet title={t('files.moveNamed', entry)} onClose={onClose}>
            <View style={styles.rows}>
                {choices.map(({ key, ...choice }) => (
                    <Row key={key} {...choice} />
                ))}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    rows: { marginHorizontal: -space.md },
});

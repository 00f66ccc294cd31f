import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { fileColors, fileSizes } from '../../constants/files';
import { colors, radii, sizes, space, tones } from '../../constants/theme';
import { useTransfers } from '../../store/files/transfers';
import { AppText } from '../AppText';
import { FieldError } from '../forms/Labelled';
import { Glyph } from '../Glyph';
import { Tappable } from '../Tappable';
import { Thumbnail } from './Thumbnail';
import { TransferBar } from './TransferBar';

function Tile({ file, source, onRemove }) {
    const { t } = useTranslation();
    function remove() {
        useTransfers.getState()[file.id]?.cancel();
        onRemove(file.id);
    }
    return (
        <View>
            <Thumbnail file={file} uri={source?.uri} style={[styles.tile, !file.hasThumbnail && styles.document]}>
                {!file.hasThumbnail && (
                    <AppText variant="tiny" color={tones.blue.ink} numberOfLines={2}>
                        {file.name}
                    </AppText>
                )}
                <TransferBar file={file} style={styles.bar} />
            </Thumbnail>
            <Tappable label={t('common.remove', file)} onPress={remove} style={styles.remove}>
                <View style={styles.disc}>
                    <Glyph name="x" size={14} color={colors.onDark} />
                </View>
            </Tappable>
        </View>
    );
}

/** What a `useAttachmentTray` holds, each with a way to remove it, and why anything was left out. */
export function AttachmentTray({ tray: { entries, problem, remove } }) {
    return (
        <>
            {entries.length > 0 && (
                <ScrollView
                    horizontal
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.tiles}
                    style={styles.strip}
                >
                    {entries.map((entry) => (
                        <Tile key={entry.file.id} {...entry} onRemove={remove} />
                    ))}
                </ScrollView>
            )}
            <FieldError message={problem} />
        </>
    );
}

const styles = StyleSheet.create({
    strip: { flexGrow: 0 },
    tiles: { gap: space.sm },
    tile: { width: fileSizes.trayTile, height: fileSizes.trayTile },
    document: { width: 1.6 * fileSizes.trayTile, alignItems: 'flex-start', padding: space.sm, gap: space.xs },
    bar: { position: 'absolute', left: space.xs, right: space.xs, bottom: space.xs },
    remove: {
        position: 'absolute',
        top: 0,
        right: 0,
        width: sizes.touch,
        height: sizes.touch,
        alignItems: 'flex-end',
        padding: space.xs,
    },
    disc: { padding: space.xs, borderRadius: radii.round, backgroundColor: fileColors.scrim },
});

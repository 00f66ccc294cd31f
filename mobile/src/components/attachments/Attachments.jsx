import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fileSizes } from '../../constants/files';
import { space } from '../../constants/theme';
import { DocumentCard } from './DocumentCard';
import { PictureTile } from './PictureTile';
import { PictureViewer } from './PictureViewer';

const TALLEST = 3 / 4;
const WIDEST = 2;

/** Rows of three, and of two where one picture would be left over. */
function rowsOf(pictures) {
    const size = pictures.length === 4 ? 2 : 3;
    return pictures.length === 0 ? [] : [pictures.slice(0, size), ...rowsOf(pictures.slice(size))];
}

const shapeOf = ({ width, height }, inRow) => (inRow > 1 ? 1 : Math.min(WIDEST, Math.max(TALLEST, width / height)));

/**
 * Shows summaries or file records, queued or stored: pictures in a grid, then the rest as cards. It is as
 * wide as suits a bubble, or with `isWide` a card. Its height never changes as pictures load.
 */
export function Attachments({ attachments, isWide, onLongPress, style }) {
    const [viewedId, setViewedId] = useState(null);
    if (!attachments?.length) return null;
    const pictures = attachments.filter((file) => file.hasThumbnail);
    const viewed = pictures.findIndex((file) => file.id === viewedId);
    return (
        <View style={[styles.all, isWide && styles.wide, style]}>
            {rowsOf(pictures).map((row) => (
                <View key={row[0].id} style={styles.row}>
                    {row.map((file) => (
                        <PictureTile
                            key={file.id}
                            file={file}
                            aspectRatio={shapeOf(file, row.length)}
                            onPress={() => setViewedId(file.id)}
                            onLongPress={onLongPress}
                        />
                    ))}
                </View>
            ))}
            {attachments
                .filter((file) => !file.hasThumbnail)
                .map((file) => (
                    <DocumentCard key={file.id} file={file} onLongPress={onLongPress} />
                ))}
            {viewed >= 0 && <PictureViewer pictures={pictures} startAt={viewed} onClose={() => setViewedId(null)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    all: { width: fileSizes.bubbleWidth, maxWidth: '100%', gap: space.xs },
    wide: { width: '100%', maxWidth: fileSizes.gridWidth },
    row: { flexDirection: 'row', gap: space.xs },
});

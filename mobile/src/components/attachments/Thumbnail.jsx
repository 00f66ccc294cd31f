import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { fileSizes } from '../../constants/files';
import { colors, radii, tones } from '../../constants/theme';
import { usePicture } from '../../hooks/useFileContent';
import { iconOfFile } from '../../utils/files';
import { Glyph } from '../Glyph';

/** Fills its parent with a picture. The app keeps its own copies on disk, which it can wipe. */
export const Picture = ({ uri, ...props }) => (
    <Image
        source={{ uri }}
        cachePolicy="memory"
        accessibilityLabel=""
        draggable={false}
        style={StyleSheet.absoluteFill}
        {...props}
    />
);

function StoredPicture({ file, fit }) {
    const { uri, onError } = usePicture(file);
    if (!uri) return null;
    return <Picture uri={uri} recyclingKey={file.id} contentFit={fit} onError={onError} testID="thumbnail" />;
}

/** A box of the size in `style`, with the file's icon until its picture covers it. `uri` is a picked file's own. */
export function Thumbnail({ file, uri, fit = 'cover', iconSize, style = styles.icon, children }) {
    const tone = file.hasThumbnail ? styles.picture : styles.document;
    return (
        <View style={[styles.box, tone, style]}>
            <Glyph name={iconOfFile(file)} size={iconSize} color={file.hasThumbnail ? colors.muted : tones.blue.ink} />
            {file.hasThumbnail && (uri ? <Picture uri={uri} /> : <StoredPicture file={file} fit={fit} />)}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    box: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control, overflow: 'hidden' },
    icon: { width: fileSizes.icon, height: fileSizes.icon },
    picture: { backgroundColor: colors.line },
    document: { backgroundColor: tones.blue.ground },
});

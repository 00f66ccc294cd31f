import { StyleSheet, View } from 'react-native';
import { fileColors } from '../../constants/files';
import { colors, space } from '../../constants/theme';
import { useQueuedUpload } from '../../hooks/useFileContent';
import { RoundButton } from '../RoundButton';
import { Tappable } from '../Tappable';
import { Thumbnail } from './Thumbnail';
import { TransferBar, useTransferButton } from './TransferBar';

/** A picture that holds its space before it loads, with its upload's progress and button over it. */
export function PictureTile({ file, aspectRatio = 1, onPress, onLongPress }) {
    const isQueued = Boolean(useQueuedUpload(file.id));
    const button = useTransferButton(file);
    return (
        <View style={[styles.tile, { aspectRatio }]}>
            <Tappable label={file.name} onPress={onPress} onLongPress={onLongPress} style={StyleSheet.absoluteFill}>
                <Thumbnail file={file} style={StyleSheet.absoluteFill} />
            </Tappable>
            {isQueued && <RoundButton style={styles.button} {...button} />}
            {isQueued && <TransferBar file={file} color={colors.accent} style={styles.bar} />}
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    button: { backgroundColor: fileColors.scrim },
    bar: { position: 'absolute', left: space.sm, right: space.sm, bottom: space.xs },
});

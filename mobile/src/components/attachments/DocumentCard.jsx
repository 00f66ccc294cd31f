import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../constants/theme';
import { useFileActions, useQueuedUpload } from '../../hooks/useFileContent';
import { kindAndSize } from '../../utils/files';
import { AppText, Caption } from '../AppText';
import { RoundButton } from '../RoundButton';
import { Tappable } from '../Tappable';
import { Thumbnail } from './Thumbnail';
import { TransferBar, useSaveButton } from './TransferBar';

/** A file that is not shown as a picture. A tap opens it, and the button saves it. */
export function DocumentCard({ file, onLongPress }) {
    const { open } = useFileActions();
    const isQueued = Boolean(useQueuedUpload(file.id));
    const button = useSaveButton(file);
    return (
        <View style={styles.card}>
            <Tappable
                label={file.name}
                onPress={isQueued ? undefined : () => open(file)}
                onLongPress={onLongPress}
                style={styles.main}
            >
                <Thumbnail file={file} />
                <View style={styles.words}>
                    <AppText variant="item" numberOfLines={1} ellipsizeMode="middle">
                        {file.name}
                    </AppText>
                    <Caption numberOfLines={1}>{kindAndSize(file)}</Caption>
                    <TransferBar file={file} style={styles.bar} />
                </View>
            </Tappable>
            <RoundButton look="plain" {...button} />
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: radii.control,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.card,
    },
    main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm, paddingRight: 0 },
    words: { flex: 1 },
    // Out of the flow, so that the rows around it stay where they are.
    bar: { position: 'absolute', left: 0, right: 0, bottom: -space.sm },
});

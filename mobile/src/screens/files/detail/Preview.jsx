import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { PictureViewer } from '../../../components/attachments/PictureViewer';
import { Thumbnail } from '../../../components/attachments/Thumbnail';
import { TransferBar, useSaveButton } from '../../../components/attachments/TransferBar';
import { RoundButton } from '../../../components/RoundButton';
import { Tappable } from '../../../components/Tappable';
import { fileSizes } from '../../../constants/files';
import { radii, space, tones } from '../../../constants/theme';
import { useFileActions } from '../../../hooks/useFileContent';
import { kindAndSize } from '../../../utils/files';

const ICON_SIZE = 40;
const WIDEST = 3;

/** A tap opens a picture in the viewer, and anything else in the platform's. */
export function Preview({ file }) {
    const { t } = useTranslation();
    const { open } = useFileActions();
    const [isViewing, setIsViewing] = useState(false);
    const button = useSaveButton(file);
    // Whole, since it may be what someone approves.
    const shape = file.hasThumbnail
        ? { aspectRatio: Math.min(WIDEST, file.width / file.height), maxHeight: fileSizes.tallestPreview }
        : { height: fileSizes.preview };
    return (
        <View>
            <Tappable
                label={t('files.openNamed', file)}
                onPress={() => (file.hasThumbnail ? setIsViewing(true) : open(file))}
            >
                <Thumbnail file={file} fit="contain" iconSize={ICON_SIZE} style={[styles.box, shape]}>
                    {!file.hasThumbnail && (
                        <>
                            <AppText variant="strong" color={tones.blue.ink}>
                                {t('files.open')}
                            </AppText>
                            <AppText variant="caption" color={tones.blue.ink}>
                                {kindAndSize(file)}
                            </AppText>
                        </>
                    )}
                </Thumbnail>
            </Tappable>
            <RoundButton look="solid" style={styles.button} {...button} />
            <TransferBar file={file} style={styles.bar} />
            {isViewing && <PictureViewer pictures={[file]} onClose={() => setIsViewing(false)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    box: { width: '100%', borderRadius: radii.card, gap: space.xs },
    button: { position: 'absolute', top: space.sm, right: space.sm },
    bar: { position: 'absolute', left: space.lg, right: space.lg, bottom: space.md },
});

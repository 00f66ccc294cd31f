import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import ImageViewer from 'react-native-image-zoom-viewer';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isShowableImage } from '@tcb/domain/files';
import { fileColors } from '../../constants/files';
import { colors, space } from '../../constants/theme';
import { canShareFiles } from '../../device/downloads';
import { onDismissKey } from '../../device/keys';
import { useFileActions, usePicture, useQueuedUpload } from '../../hooks/useFileContent';
import { messageOf } from '../../utils/feedback';
import { AppText, Caption } from '../AppText';
import { RoundButton } from '../RoundButton';
import { Picture, Thumbnail } from './Thumbnail';

const nothing = () => null;

function FullPicture({ file }) {
    const { uri, onError } = usePicture(file, true);
    return uri ? <Picture uri={uri} allowDownscaling={false} onError={onError} testID="full-picture" /> : null;
}

/**
 * Pictures over the whole screen: pinch or double tap to zoom, swipe sideways for the next, and down to
 * close. `renderAction(file)` may add a button. They stay as they were when it opened.
 */
export function PictureViewer({ pictures: given, startAt = 0, renderAction, onClose }) {
    const { t } = useTranslation();
    const { top, bottom } = useSafeAreaInsets();
    const { width } = useWindowDimensions();
    const [pictures] = useState(given);
    const [index, setIndex] = useState(startAt);
    // Toasts lie under a modal, so outcomes are written here.
    const [outcome, setOutcome] = useState(null);
    const { save, share } = useFileActions({ onError: (error) => setOutcome(messageOf(error)), onSaved: setOutcome });
    const file = pictures[index];
    const isStored = !useQueuedUpload(file.id);
    const close = useEffectEvent(() => onClose());
    useEffect(() => onDismissKey(close), []);

    function show(next) {
        setOutcome(null);
        setIndex(next);
    }

    // Only the one in view is fetched whole, so that its neighbours do not count as opened.
    const renderImage = ({ style: { width, height }, picture }) => (
        <Thumbnail file={picture} style={[styles.picture, { width, height }]}>
            {picture === file && isShowableImage(file.mime) && <FullPicture file={file} />}
        </Thumbnail>
    );

    const step = (icon, label, next) => (
        <RoundButton icon={icon} label={t(label)} disabled={!pictures[next]} onPress={() => show(next)} />
    );

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={file.name}
            onRequestClose={onClose}
        >
            <View style={styles.viewer}>
                <ImageViewer
                    key={width}
                    imageUrls={pictures.map((picture) => ({
                        url: picture.id,
                        width: picture.width,
                        height: picture.height,
                        props: { picture },
                    }))}
                    index={index}
                    onChange={show}
                    renderImage={renderImage}
                    renderIndicator={nothing}
                    backgroundColor={fileColors.viewer}
                    saveToLocalByLongPress={false}
                    enableSwipeDown
                    onCancel={onClose}
                />
                <View style={[styles.bar, { top: 0, paddingTop: top + space.sm }]}>
                    <RoundButton icon="x" label={t('common.close')} onPress={onClose} />
                    <AppText variant="item" color={colors.onDark} numberOfLines={1} style={styles.grow}>
                        {file.name}
                    </AppText>
                    {renderAction?.(file)}
                    {isStored && canShareFiles && (
                        <RoundButton icon="share" label={t('files.sendCopy')} onPress={() => share(file)} />
                    )}
                    {isStored && <RoundButton icon="download" label={t('files.save')} onPress={() => save(file)} />}
                </View>
                {(pictures.length > 1 || Boolean(outcome)) && (
                    <View style={[styles.bar, { bottom: 0, paddingBottom: bottom + space.sm }]}>
                        {step('chevron-left', 'files.previous', index - 1)}
                        <Caption role="status" color={colors.onDark} isCentered style={styles.grow}>
                            {outcome ?? t('files.position', { position: index + 1, total: pictures.length })}
                        </Caption>
                        {step('chevron-right', 'files.next', index + 1)}
                    </View>
                )}
            </View>
        </Modal>
    );
}

const styles = StyleSheet.create({
    viewer: { flex: 1, backgroundColor: fileColors.viewer, userSelect: 'none' },
    picture: { borderRadius: 0 },
    bar: {
        position: 'absolute',
        left: 0,
        right: 0,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        padding: space.sm,
        backgroundColor: fileColors.scrim,
    },
    grow: { flex: 1 },
});

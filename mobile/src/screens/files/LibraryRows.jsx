import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Thumbnail } from '../../components/attachments/Thumbnail';
import { Glyph } from '../../components/Glyph';
import { Pill } from '../../components/Pill';
import { RoundButton } from '../../components/RoundButton';
import { Tappable } from '../../components/Tappable';
import { fileSizes } from '../../constants/files';
import { radii, space, tones } from '../../constants/theme';
import { fileFacts } from '../../utils/files';
import { ApprovalPill } from './ApprovalPill';

/** A row that opens something, with a button of its own at the `end` or a menu. */
export function EntryRow({ start, name, detail, end, onPress, onMenu, children }) {
    const { t } = useTranslation();
    return (
        <View style={styles.row}>
            <Tappable label={name} onPress={onPress} onLongPress={onMenu} style={styles.main}>
                {start}
                <View style={styles.words}>
                    <AppText variant="item" numberOfLines={2}>
                        {name}
                    </AppText>
                    {Boolean(detail) && <Caption numberOfLines={1}>{detail}</Caption>}
                    {children}
                </View>
            </Tappable>
            {end}
            {onMenu && (
                <RoundButton
                    look="quiet"
                    icon="more-vertical"
                    label={t('files.optionsFor', { name })}
                    onPress={onMenu}
                />
            )}
        </View>
    );
}

export function FolderRow({ folder, ...props }) {
    const icon = (
        <View style={styles.folder}>
            <Glyph name="folder" color={tones.amber.ink} />
        </View>
    );
    return <EntryRow start={icon} name={folder.name} {...props} />;
}

export function FileRow({ file, ...props }) {
    const { t } = useTranslation();
    const { approval, shareCount } = file;
    return (
        <EntryRow start={<Thumbnail file={file} />} name={file.name} detail={fileFacts(file)} {...props}>
            {Boolean(approval || shareCount) && (
                <View style={styles.pills}>
                    <ApprovalPill state={approval} style={styles.pill} />
                    {shareCount > 0 && (
                        <Pill icon="globe" label={t('files.shared')} tone={tones.violet} style={styles.pill} />
                    )}
                </View>
            )}
        </EntryRow>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.sm },
    words: { flex: 1 },
    folder: {
        width: fileSizes.icon,
        height: fileSizes.icon,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.control,
        backgroundColor: tones.amber.ground,
    },
    pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xxs },
    pill: { paddingHorizontal: space.sm, paddingVertical: space.xxs },
});

import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { RoundButton } from '../../components/RoundButton';
import { colors, space } from '../../constants/theme';
import { archiveIdOf } from '../../store/files/downloads';
import { useTransfers } from '../../store/files/transfers';

/** A phone fetches the ZIP itself, and its size is not known beforehand. */
export function ArchiveProgress({ container }) {
    const { t } = useTranslation();
    const cancel = useTransfers((all) => all[archiveIdOf(container)]?.cancel);
    if (!cancel) return null;
    return (
        <View style={styles.bar}>
            <ActivityIndicator color={colors.primary} />
            <Caption style={styles.words}>{t('files.zipping')}</Caption>
            <RoundButton look="plain" icon="x" label={t('common.cancel')} onPress={cancel} />
        </View>
    );
}

/** Where in the folders the list is, the way up, its order and its menu. */
export function FolderBar({ folder, parent, sort, onOpen, onSort, onMenu }) {
    const { t } = useTranslation();
    const parentName = parent?.name ?? t('files.top');
    const sortName = t(`files.sorts.${sort}`);
    return (
        <View style={styles.bar}>
            {folder && (
                <RoundButton
                    look="plain"
                    icon="corner-left-up"
                    label={t('files.up', { name: parentName })}
                    onPress={() => onOpen(folder.parentId)}
                />
            )}
            <View style={styles.words}>
                {folder && <Caption numberOfLines={1}>{parentName}</Caption>}
                <AppText variant="strong" role="heading" aria-level={2} numberOfLines={1}>
                    {folder?.name ?? t('files.top')}
                </AppText>
            </View>
            <Chip
                title={sortName}
                endIcon="chevron-down"
                label={`${t('files.sortBy')}: ${sortName}`}
                onPress={onSort}
            />
            <RoundButton
                look="plain"
                icon="more-horizontal"
                label={t('files.folderMenu')}
                onPress={onMenu}
                style={styles.menu}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    words: { flex: 1 },
    menu: { marginRight: -space.sm },
});

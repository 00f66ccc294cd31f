import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { useMemberName } from '../../hooks/useMembers';
import { exactTime } from '../../utils/dates';
import { Caption } from '../AppText';
import { Attachments } from '../attachments/Attachments';
import { Glyph } from '../Glyph';
import { RichText } from '../RichText';
import { ButtonPill } from './ButtonPill';

const ICONS = { press: 'git-commit', undo: 'rotate-ccw', reassign: 'shuffle', switch: 'sliders' };

/** One line of an item's history, with the labels as they were then. */
export function StatusEntry({ entry: { kind, byId, at, from, to, note, attachments, isPending } }) {
    const { t } = useTranslation();
    const name = useMemberName(byId) || t('status.someone');
    return (
        <View testID="status-entry" style={styles.entry}>
            <Glyph name={ICONS[kind]} size={16} color={colors.muted} style={styles.icon} />
            <View style={styles.body}>
                <View style={styles.line}>
                    <Caption>{t(`status.entry.${to ? kind : 'removal'}`, { name, from: from?.label })}</Caption>
                    <ButtonPill button={to} />
                    <Caption>{isPending ? t('common.pending') : exactTime(at)}</Caption>
                </View>
                {Boolean(note) && <RichText text={note} />}
                {attachments.length > 0 && <Attachments attachments={attachments} />}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    entry: { flexDirection: 'row', gap: space.sm },
    icon: { marginTop: space.xs + 1 },
    body: { flex: 1, gap: space.xs },
    line: {
        minHeight: space.xl + space.xxs,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: space.sm,
    },
});

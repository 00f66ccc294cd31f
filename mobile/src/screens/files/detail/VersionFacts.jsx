import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../../components/AppText';
import { GuestBadge } from '../../../components/GuestBadge';
import { RoundButton } from '../../../components/RoundButton';
import { colors, space } from '../../../constants/theme';
import { useMemberName } from '../../../hooks/useMembers';
import { dayName } from '../../../utils/dates';
import { dotted } from '../../../utils/dotted';
import { sizeLabel } from '../../../utils/files';
import { ApprovalPill } from '../ApprovalPill';

/** "Sam Lee · Today · 2.4 MB" */
function useVersionLine({ uploaderId, createdAt, sizeBytes }) {
    return dotted(useMemberName(uploaderId), dayName(createdAt), sizeLabel(sizeBytes));
}

/** One person's part in the approval of a version. */
export function ApprovalLine({ approval, onCancel }) {
    const { t } = useTranslation();
    const { approverId, state, comment, askedAt, decidedAt } = approval;
    const name = useMemberName(approverId);
    return (
        <View style={styles.approval}>
            <View style={styles.line}>
                <View style={styles.words}>
                    <View style={styles.line}>
                        <AppText variant="item" numberOfLines={1} style={styles.name}>
                            {name}
                        </AppText>
                        <GuestBadge memberId={approverId} />
                    </View>
                    <Caption>{`${t(`files.answers.${state}`)} · ${dayName(decidedAt ?? askedAt)}`}</Caption>
                </View>
                {onCancel && state === 'pending' && (
                    <RoundButton
                        look="quiet"
                        icon="x"
                        label={t('files.stopAsking', { name })}
                        onPress={onCancel}
                        style={styles.cancel}
                    />
                )}
            </View>
            {Boolean(comment) && <AppText selectable>{comment}</AppText>}
        </View>
    );
}

export function VersionHeading({ title, version, approval }) {
    return (
        <View style={[styles.line, styles.wraps]}>
            <View style={styles.heading}>
                <AppText variant="item">{title}</AppText>
                <Caption>{useVersionLine(version)}</Caption>
            </View>
            <ApprovalPill state={approval} />
        </View>
    );
}

const styles = StyleSheet.create({
    approval: { paddingTop: space.sm, gap: space.xs, borderTopWidth: 1, borderTopColor: colors.line },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    wraps: { flexWrap: 'wrap' },
    words: { flex: 1 },
    heading: { flexGrow: 1, flexBasis: '45%' },
    name: { flexShrink: 1 },
    cancel: { marginRight: -space.md },
});

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Pill } from '../../components/Pill';
import { UnsentState } from '../../components/UnsentState';
import { colors, radii, space, tones } from '../../constants/theme';
import { useMemberName } from '../../hooks/useMembers';
import { useWorkspace } from '../../hooks/useWorkspace';
import { dayName, timeOfDay } from '../../utils/dates';

const AVATAR_SIZE = 36;

function Mine({ message, endsGroup }) {
    const { t } = useTranslation();
    return (
        <View style={styles.mine}>
            <View style={[styles.bubble, styles.myBubble, message.unsent && styles.unsentBubble]}>
                <AppText color={colors.onDark} selectable>
                    {message.text}
                </AppText>
            </View>
            {message.unsent ? (
                <UnsentState write={message.unsent} />
            ) : (
                endsGroup && <Caption>{`${timeOfDay(message.sentAt)} · ${t('common.sent')}`}</Caption>
            )}
        </View>
    );
}

function Theirs({ message, startsGroup, endsGroup }) {
    const name = useMemberName(message.senderId);
    return (
        <View style={styles.theirs}>
            <View style={styles.gutter}>{endsGroup && <Avatar name={name} size={AVATAR_SIZE} />}</View>
            <View style={styles.theirWords}>
                {startsGroup && <Caption numberOfLines={1}>{`${name} · ${timeOfDay(message.sentAt)}`}</Caption>}
                <View style={[styles.bubble, styles.theirBubble]}>
                    <AppText selectable>{message.text}</AppText>
                </View>
            </View>
        </View>
    );
}

export const MessageRow = memo(function MessageRow({ startsDay, ...row }) {
    const Side = row.message.senderId === useWorkspace().memberId ? Mine : Theirs;
    return (
        <View testID="message" style={row.startsGroup ? styles.newGroup : styles.sameGroup}>
            {startsDay && <Pill label={dayName(row.message.sentAt)} tone={tones.grey} style={styles.day} />}
            <Side {...row} />
        </View>
    );
});

const styles = StyleSheet.create({
    newGroup: { paddingTop: space.md },
    sameGroup: { paddingTop: space.xs },
    day: { alignSelf: 'center', marginBottom: space.sm },
    mine: { alignItems: 'flex-end', gap: space.xs },
    theirs: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
    gutter: { width: AVATAR_SIZE },
    theirWords: { flex: 1, alignItems: 'flex-start', gap: space.xxs },
    bubble: {
        maxWidth: '85%',
        paddingHorizontal: space.md + space.xxs,
        paddingVertical: space.sm,
        borderRadius: radii.bubble,
    },
    myBubble: { backgroundColor: colors.primary, borderBottomRightRadius: radii.tail },
    unsentBubble: { backgroundColor: colors.primaryFaded },
    theirBubble: {
        backgroundColor: colors.card,
        borderWidth: 1,
        borderColor: colors.line,
        borderBottomLeftRadius: radii.tail,
    },
});

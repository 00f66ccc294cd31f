import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { GuestBadge } from '../../components/GuestBadge';
import { space } from '../../constants/theme';
import { useMemberName } from '../../hooks/useMembers';
import { dayName } from '../../utils/dates';

/** The top of an update or a report: a title over who wrote it and when, and `children` at the end. */
export function Byline({ title, item: { authorId, createdAt }, children }) {
    const name = useMemberName(authorId);
    return (
        <View style={styles.byline}>
            <View style={styles.line}>
                <AppText variant="item" numberOfLines={2} style={styles.title}>
                    {title}
                </AppText>
                {children}
            </View>
            <View style={styles.author}>
                <Caption numberOfLines={1} style={styles.name}>
                    {name}
                </Caption>
                <GuestBadge memberId={authorId} />
                <Caption>{`· ${dayName(createdAt)}`}</Caption>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    byline: { gap: space.xxs },
    title: { flex: 1 },
    author: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    name: { flexShrink: 1 },
});

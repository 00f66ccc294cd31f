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
        <View style={styles.line}>
            <View style={styles.words}>
                <AppText variant="item" numberOfLines={2}>
                    {title}
                </AppText>
                <View style={styles.author}>
                    <Caption>{`${name} · ${dayName(createdAt)}`}</Caption>
                    <GuestBadge memberId={authorId} />
                </View>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    words: { flex: 1 },
    author: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
});

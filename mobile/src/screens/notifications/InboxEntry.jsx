import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { colors, radii, space } from '../../constants/theme';
import { briefTime } from '../../utils/dates';
import { plainText } from '../../utils/formatting';
import { KIND_LOOKS } from './kinds';

export function InboxEntry({ notification, onPress }) {
    const { t } = useTranslation();
    const { kind, title, unread, createdAt } = notification;
    const text = plainText(notification.text);
    const reason = t(`notifications.kinds.${kind}`);
    const label = [unread && t('notifications.unread'), reason, title, text].filter(Boolean).join(', ');
    return (
        <Card label={label} onPress={onPress} style={styles.card}>
            <Avatar icon="bell" {...KIND_LOOKS[kind]} size={40} />
            <View style={styles.words}>
                <View style={styles.top}>
                    <Caption numberOfLines={1} style={styles.words}>
                        {reason}
                    </Caption>
                    <Caption>{briefTime(createdAt)}</Caption>
                    {unread && <View style={styles.dot} />}
                </View>
                <AppText variant={unread ? 'strong' : 'body'} numberOfLines={1}>
                    {title}
                </AppText>
                {Boolean(text) && (
                    <AppText color={unread ? colors.text : colors.muted} numberOfLines={2}>
                        {text}
                    </AppText>
                )}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', gap: space.md, paddingVertical: space.md },
    words: { flex: 1 },
    top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    dot: { width: space.sm, height: space.sm, borderRadius: radii.round, backgroundColor: colors.primary },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { space } from '../../../constants/theme';
import { openInBrowser } from '../../../device/links';
import { useAction } from '../../../hooks/useAction';

export function MeetingCard({ url, text }) {
    const { t } = useTranslation();
    const join = useAction(() => openInBrowser(url));
    return (
        <Card style={styles.card}>
            <Avatar icon="video" size={36} />
            <View style={styles.words}>
                <AppText variant="item">{text || t('chat.meeting')}</AppText>
                <Caption numberOfLines={1}>{url.split('/')[2]}</Caption>
            </View>
            <Button title={t('chat.join')} {...join} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', padding: space.md },
    words: { flexShrink: 1 },
});

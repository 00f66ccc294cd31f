import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { colors, radii, space } from '../../constants/theme';
import { useTodaysEvents } from '../../hooks/useEvents';
import { useOpenScreen } from '../../hooks/useLayout';
import { useUnreadMessages } from '../../hooks/useThreads';

function Figure({ value, label, icon, color, onPress }) {
    return (
        <Card label={`${label}: ${value}`} onPress={onPress} style={styles.figure}>
            <View style={styles.top}>
                <AppText variant="figure" color={colors.primary}>
                    {value}
                </AppText>
                <Glyph name={icon} color={color} />
            </View>
            <AppText variant="caption">{label}</AppText>
        </Card>
    );
}

export function Figures() {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    return (
        <View style={styles.grid}>
            <Figure
                value={useUnreadMessages()}
                label={t('home.unreadMessages')}
                icon="message-circle"
                color={colors.accent}
                onPress={() => openScreen('Chat')}
            />
            <Figure
                value={useTodaysEvents().items.length}
                label={t('home.eventsToday')}
                icon="calendar"
                color={colors.success}
                onPress={() => openScreen('TodaysEvents')}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    figure: {
        flexGrow: 1,
        flexBasis: '45%',
        gap: 0,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderRadius: radii.control,
    },
    top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

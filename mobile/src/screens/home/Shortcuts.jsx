import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CountBadge } from '../../components/CountBadge';
import { Glyph } from '../../components/Glyph';
import { Tappable } from '../../components/Tappable';
import { radii, shadows, sizes, space, tones } from '../../constants/theme';
import { useOpenScreen } from '../../hooks/useLayout';
import { useIsAdmin } from '../../hooks/useViewer';
import { NewThreadSheet } from '../chat/NewThreadSheet';
import { InviteSheet } from '../members/InviteSheet';

function Shortcut({ icon, label, count, onPress }) {
    return (
        <Tappable label={label} onPress={onPress} style={styles.shortcut}>
            <View style={styles.tile}>
                <Glyph name={icon} size={22} />
                <CountBadge count={count} isOnCorner />
            </View>
            <AppText variant="caption" numberOfLines={1}>
                {label}
            </AppText>
        </Tappable>
    );
}

export function Shortcuts() {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const isAdmin = useIsAdmin();
    const [sheet, setSheet] = useState(null);
    const close = () => setSheet(null);
    return (
        <Card style={styles.card}>
            <Shortcut icon="edit" label={t('chat.newThread')} onPress={() => setSheet('thread')} />
            <Shortcut icon="users" label={t('members.title')} onPress={() => openScreen('Members')} />
            {isAdmin && <Shortcut icon="user-plus" label={t('members.invite')} onPress={() => setSheet('invite')} />}
            {sheet === 'thread' && <NewThreadSheet onClose={close} />}
            {sheet === 'invite' && <InviteSheet onClose={close} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-evenly',
        paddingHorizontal: space.xs,
        paddingVertical: space.md,
        columnGap: 0,
    },
    shortcut: { minWidth: 64, alignItems: 'center', gap: space.xs },
    tile: {
        width: sizes.field,
        height: sizes.field,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.card,
        borderWidth: 1,
        borderColor: tones.blue.ground,
        boxShadow: shadows.card,
    },
});

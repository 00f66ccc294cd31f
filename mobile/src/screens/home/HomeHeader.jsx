import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { HeaderBackdrop } from '../../components/HeaderBackdrop';
import { SearchButton } from '../../components/SearchButton';
import { Tappable } from '../../components/Tappable';
import { colors, sizes, space } from '../../constants/theme';
import { useIsWide, useOpenScreen } from '../../hooks/useLayout';
import { useMemberName } from '../../hooks/useMembers';
import { useMinute } from '../../hooks/useMinute';
import { useRecord } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useSession } from '../../store/session';
import { InboxBell } from '../notifications/InboxBell';

const LONG_NAME = 11;
const ON_HEADER = { ground: colors.card, ink: colors.primary };

function partOfDay(time) {
    const hour = new Date(time).getHours();
    if (hour < 12) return 'morning';
    return hour < 18 ? 'afternoon' : 'evening';
}

/** `children` overlap its lower edge. */
export function HomeHeader({ children }) {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const accountName = useSession((session) => session.account?.user.displayName);
    const { memberId, workspaceId } = useWorkspace();
    const name = useMemberName(memberId) || accountName;
    const isTight = !useIsWide() && name?.length > LONG_NAME;
    const now = useMinute();
    const workspace = useRecord('workspace', workspaceId);
    const hasSeveral = useSession(({ account }) => account?.workspaces.length > 1);
    return (
        <View style={{ paddingTop: useSafeAreaInsets().top + space.xl }}>
            <HeaderBackdrop style={styles.backdrop} />
            <View style={styles.column}>
                <View style={styles.bar}>
                    <View style={styles.greeting}>
                        <AppText color={colors.onDark}>{t(`home.${partOfDay(now)}`)}</AppText>
                        <AppText
                            variant={isTight ? 'heading' : 'title'}
                            color={colors.onDark}
                            role="heading"
                            numberOfLines={2}
                        >
                            {name}
                        </AppText>
                        {hasSeveral && (
                            <AppText variant="caption" color={colors.onDark} numberOfLines={1}>
                                {workspace?.name}
                            </AppText>
                        )}
                    </View>
                    <SearchButton />
                    <InboxBell />
                    <Tappable label={t('account.profile')} onPress={() => openScreen('Profile')}>
                        <Avatar name={name} tone={ON_HEADER} />
                    </Tappable>
                </View>
                {children}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    backdrop: { bottom: space.xl },
    column: { width: '100%', maxWidth: sizes.content, alignSelf: 'center', paddingHorizontal: space.lg, gap: space.xl },
    bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.xs },
    greeting: { flex: 1 },
});

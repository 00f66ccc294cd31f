import { useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RefusedWork } from '../../components/RefusedWork';
import { colors, sizes, space } from '../../constants/theme';
import { systemAlerts } from '../../device/alerts';
import { useAction } from '../../hooks/useAction';
import { useFootRoom } from '../../hooks/useFootRoom';
import { useCan } from '../../hooks/useViewer';
import { useWorkspace } from '../../hooks/useWorkspace';
import { CheckInCard } from '../attendance/CheckInCard';
import { TodaysEvents } from '../calendar/TodaysEvents';
import { AlertPermissionCard } from '../notifications/AlertPermissionCard';
import { LostWorkspaceNote } from '../profile/LostWorkspaceNote';
import { MyTodos } from '../tasks/MyTodos';
import { WaitingOnMe } from '../topics/WaitingOnMe';
import { NewSiteRequests } from '../website/NewSiteRequests';
import { AddressReminder } from './AddressReminder';
import { Figures } from './Figures';
import { FirstProject } from './FirstProject';
import { HomeHeader } from './HomeHeader';
import { Shortcuts } from './Shortcuts';

export function HomeScreen() {
    const { top } = useSafeAreaInsets();
    const [isScrolled, setIsScrolled] = useState(false);
    const { connection, sync } = useWorkspace();
    const canStartProjects = useCan('create', 'project');
    const refresh = useAction(() => {
        connection.tryNow();
        return sync.catchUp();
    });
    return (
        <View style={styles.page}>
            <ScrollView
                contentContainerStyle={{ paddingBottom: useFootRoom() }}
                refreshControl={
                    <RefreshControl refreshing={refresh.isBusy} onRefresh={refresh.onPress} progressViewOffset={top} />
                }
                scrollEventThrottle={50}
                onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > space.xl)}
            >
                <HomeHeader>
                    <Figures />
                </HomeHeader>
                <View style={styles.sections}>
                    <OfflineBanner style={styles.banner} />
                    <LostWorkspaceNote />
                    <RefusedWork style={styles.banner} />
                    {canStartProjects && <FirstProject />}
                    <Shortcuts />
                    <CheckInCard />
                    {systemAlerts.areEssential && <AlertPermissionCard onlyToAsk />}
                    <AddressReminder />
                    <WaitingOnMe />
                    <MyTodos />
                    <TodaysEvents />
                    <NewSiteRequests />
                    {!canStartProjects && <FirstProject />}
                </View>
            </ScrollView>
            {isScrolled && <View style={[styles.underStatusBar, { height: top }]} />}
        </View>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
    sections: {
        width: '100%',
        maxWidth: sizes.content,
        alignSelf: 'center',
        paddingHorizontal: space.lg,
        paddingTop: space.md,
        gap: space.md,
    },
    // The header scrolls away, and the white status bar would vanish on the page.
    underStatusBar: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.primary },
    banner: { marginHorizontal: 0, marginTop: 0 },
});

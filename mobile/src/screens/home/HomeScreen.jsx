import { ScrollView, StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RefusedWork } from '../../components/RefusedWork';
import { colors, sizes, space } from '../../constants/theme';
import { useFootRoom } from '../../hooks/useFootRoom';
import { CheckInCard } from '../attendance/CheckInCard';
import { TodaysEvents } from '../calendar/TodaysEvents';
import { MyTodos } from '../tasks/MyTodos';
import { WaitingOnMe } from '../topics/WaitingOnMe';
import { NewSiteRequests } from '../website/NewSiteRequests';
import { AddressReminder } from './AddressReminder';
import { Figures } from './Figures';
import { FirstProject } from './FirstProject';
import { HomeHeader } from './HomeHeader';
import { Shortcuts } from './Shortcuts';

export function HomeScreen() {
    return (
        <ScrollView style={styles.page} contentContainerStyle={{ paddingBottom: useFootRoom() }}>
            <HomeHeader>
                <Figures />
            </HomeHeader>
            <View style={styles.sections}>
                <OfflineBanner style={styles.banner} />
                <RefusedWork style={styles.banner} />
                <Shortcuts />
                <FirstProject />
                <CheckInCard />
                <AddressReminder />
                <WaitingOnMe />
                <MyTodos />
                <TodaysEvents />
                <NewSiteRequests />
            </View>
        </ScrollView>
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
    banner: { marginHorizontal: 0, marginTop: 0 },
});

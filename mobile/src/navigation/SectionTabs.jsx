import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../components/OfflineBanner';
import { Prompt } from '../components/Prompt';
import { colors, radii, shadows, sizes, space } from '../constants/theme';
import { TabBarRoomContext, useIsWide } from '../hooks/useLayout';
import { SECTIONS } from './routes';
import { SectionButton } from './SectionButton';

const { Navigator, Screen } = createBottomTabNavigator();

function NothingOpen({ section }) {
    const { t } = useTranslation();
    return (
        <View style={[styles.pane, { paddingTop: useSafeAreaInsets().top }]}>
            <OfflineBanner />
            <Prompt icon={section.icon} title={t(section.pickOne)} />
        </View>
    );
}

export function SectionTabs() {
    const isWide = useIsWide();
    const bottom = Math.max(useSafeAreaInsets().bottom, space.lg);

    const renderTabBar = ({ state, navigation }) =>
        !isWide && (
            <View role="tablist" style={[styles.tabBar, { bottom }]}>
                {SECTIONS.map((section, index) => (
                    <SectionButton
                        key={section.name}
                        section={section}
                        isActive={index === state.index}
                        onPress={() => navigation.navigate(section.name)}
                        style={styles.tab}
                    />
                ))}
            </View>
        );

    return (
        <TabBarRoomContext value={isWide ? 0 : bottom + sizes.tabBar}>
            <Navigator screenOptions={{ headerShown: false }} backBehavior="history" tabBar={renderTabBar}>
                {SECTIONS.map((section) => (
                    <Screen key={section.name} name={section.name}>
                        {() => (isWide && section.pickOne ? <NothingOpen section={section} /> : <section.component />)}
                    </Screen>
                ))}
            </Navigator>
        </TabBarRoomContext>
    );
}

const styles = StyleSheet.create({
    pane: { flex: 1 },
    tabBar: {
        position: 'absolute',
        left: space.lg,
        right: space.lg,
        height: sizes.tabBar,
        flexDirection: 'row',
        borderRadius: radii.tabBar,
        backgroundColor: colors.card,
        boxShadow: shadows.floating,
    },
    tab: { flex: 1 },
});

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../components/OfflineBanner';
import { GoBackContext } from '../components/Page';
import { Prompt } from '../components/Prompt';
import { colors, radii, shadows, sizes, space } from '../constants/theme';
import { hasNativeScreens } from '../device/screens';
import { TabBarRoomContext, useIsWide } from '../hooks/useLayout';
import { Coverable } from './Coverable';
import { useAppLayout, useOfferedSections } from './layouts';
import { RaisedTab } from './RaisedTab';
import { SectionButton } from './SectionButton';

const { Navigator, Screen } = createBottomTabNavigator();

/** The narrowest phone on which five labels of the usual size stand apart. */
const ROOMY_FROM = 385;

function NothingOpen({ section }) {
    const { t } = useTranslation();
    return (
        <View style={[styles.pane, { paddingTop: useSafeAreaInsets().top }]}>
            <OfflineBanner />
            <Prompt icon={section.icon} title={t(section.pickOne)} />
        </View>
    );
}

/** On a phone, a section without a tab was opened from the first one, and leads back there. */
function SectionContent({ section, route, navigation }) {
    const isWide = useIsWide();
    const [first] = useAppLayout().sections;
    if (isWide && section.pickOne) return <NothingOpen section={section} />;
    return (
        <GoBackContext value={section.isRailOnly && !isWide ? () => navigation.navigate(first.name) : null}>
            <section.component route={route} navigation={navigation} />
        </GoBackContext>
    );
}

function TabBar({ state, navigation, bottom }) {
    const tabs = useOfferedSections().filter(({ isRailOnly }) => !isRailOnly);
    const isNarrow = useWindowDimensions().width < ROOMY_FROM;
    return (
        <View role="tablist" style={[styles.tabBar, { bottom }]}>
            {tabs.map((section) => {
                const TabButton = section.isRaised ? RaisedTab : SectionButton;
                return (
                    <TabButton
                        key={section.name}
                        section={section}
                        isActive={section.name === state.routeNames[state.index]}
                        isNarrow={isNarrow}
                        onPress={() => navigation.navigate(section.name)}
                        style={styles.tab}
                    />
                );
            })}
        </View>
    );
}

export function SectionTabs() {
    const isWide = useIsWide();
    const { sections } = useAppLayout();
    const bottom = Math.max(useSafeAreaInsets().bottom, space.lg);
    return (
        <TabBarRoomContext value={isWide ? 0 : bottom + sizes.tabBar}>
            <Navigator
                screenOptions={{ headerShown: false }}
                backBehavior="history"
                detachInactiveScreens={hasNativeScreens}
                screenLayout={({ children }) => <Coverable>{children}</Coverable>}
                tabBar={(props) => !isWide && <TabBar {...props} bottom={bottom} />}
            >
                {sections.map((section) => (
                    <Screen key={section.name} name={section.name}>
                        {(props) => <SectionContent section={section} {...props} />}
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
        paddingHorizontal: space.xs,
        borderRadius: radii.tabBar,
        backgroundColor: colors.card,
        boxShadow: shadows.floating,
    },
    tab: { flex: 1 },
});

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../components/OfflineBanner';
import { GoBackContext } from '../components/Page';
import { Prompt } from '../components/Prompt';
import { colors, radii, shadows, sizes, space } from '../constants/theme';
import { TabBarRoomContext, useIsWide } from '../hooks/useLayout';
import { useAppLayout, useOfferedSections } from './layouts';
import { RaisedTab } from './RaisedTab';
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
    return (
        <View role="tablist" style={[styles.tabBar, { bottom }]}>
            {tabs.map((section) => {
                const TabButton = section.isRaised ? RaisedTab : SectionButton;
                return (
                    <TabButton
                        key={section.name}
                        section={section}
                        isActive={section.name === state.routeNames[state.index]}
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
    // On a narrow phone a long label takes room from a short one.
    tab: { flexGrow: 1, flexShrink: 1, minWidth: sizes.touch },
});

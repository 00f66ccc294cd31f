import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../constants/theme';
import { ListPaneContext, useIsWide } from '../hooks/useLayout';
import { useAppLayout, useOfferedSections } from './layouts';
import { SectionButton } from './SectionButton';

const NOTHING_OPEN = {};

/** From 768 wide, the rail and a section's list stand beside the stack, which becomes the detail pane. */
export function TabletFrame({ state, navigation, children }) {
    const isWide = useIsWide();
    const { width } = useWindowDimensions();
    const { top, left, right } = useSafeAreaInsets();
    const [tabs, opened] = state.routes;
    const { sections, sectionOf } = useAppLayout();
    const offered = useOfferedSections();
    const activeName = sectionOf(opened?.name) ?? getFocusedRouteNameFromRoute(tabs);
    const active = sections.find(({ name }) => name === activeName) ?? sections[0];
    return (
        <View style={styles.frame}>
            {isWide && (
                <ScrollView style={[styles.rail, { marginLeft: left }]}>
                    <View style={[styles.underStatusBar, { height: top }]} />
                    <View role="tablist">
                        {offered.map((section) => (
                            <SectionButton
                                key={section.name}
                                section={section}
                                isActive={section === active}
                                onPress={() => navigation.navigate(section.name)}
                            />
                        ))}
                    </View>
                </ScrollView>
            )}
            {isWide && active.pickOne && (
                <View
                    style={[styles.list, { width: width < 3 * sizes.listPane ? sizes.narrowListPane : sizes.listPane }]}
                >
                    <ListPaneContext value={opened?.params ?? NOTHING_OPEN}>
                        <active.component />
                    </ListPaneContext>
                </View>
            )}
            <View style={[styles.detail, { marginRight: right }]}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.card },
    rail: { flexGrow: 0, width: sizes.rail, borderRightWidth: 1, borderColor: colors.line },
    list: { borderRightWidth: 1, borderColor: colors.line },
    // The status bar is white, and would vanish on the rail.
    underStatusBar: { marginBottom: space.lg, backgroundColor: colors.accent },
    detail: { flex: 1 },
});

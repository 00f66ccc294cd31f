import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { coveredStyle } from '../device/screens';
import { OnTopContext } from '../hooks/useIsInFront';
import { ScreenStoreContext, useWorkspace } from '../hooks/useWorkspace';
import { pausable } from '../store/pausable';

/**
 * Puts a screen out of sight, out of reach and to rest while another is open. The navigators would take its size
 * away, and a list whose rows have no height draws all of them.
 */
export function Coverable({ children }) {
    const isFocused = useIsFocused();
    // The screen changes places at once, and catches up a frame later.
    const isOnTop = useDeferredValue(isFocused);
    const source = useWorkspace()?.store;
    const store = useMemo(() => source && pausable(source), [source]);
    useEffect(() => (isOnTop ? undefined : store?.pause()), [isOnTop, store]);
    return (
        <View inert={!isFocused} style={[styles.screen, !isFocused && coveredStyle]}>
            <OnTopContext value={isOnTop}>
                <ScreenStoreContext value={store}>{children}</ScreenStoreContext>
            </OnTopContext>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});

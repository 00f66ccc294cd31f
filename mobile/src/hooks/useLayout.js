import { CommonActions, useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';
import { Dimensions, useWindowDimensions } from 'react-native';
import { create } from 'zustand';
import { sizes } from '../constants/theme';

const useHeldWidth = create(() => ({ holders: 0, width: null }));

export function useIsWide() {
    const { width } = useWindowDimensions();
    return useHeldWidth((held) => (held.holders > 0 ? held.width : width) >= sizes.wideFrom);
}

/**
 * Keeps the phone's or the tablet's layout until the returned function is called. A change between them moves lists
 * to another pane, which would close their sheets and lose what was typed there.
 */
export function holdLayout() {
    useHeldWidth.setState(({ holders, width }) => ({
        holders: holders + 1,
        width: holders > 0 ? width : Dimensions.get('window').width,
    }));
    return () => useHeldWidth.setState(({ holders }) => ({ holders: holders - 1 }));
}

/** Set inside a tablet's list pane, to the params of the screen that is open beside it. */
export const ListPaneContext = createContext(null);

export const useOpenBeside = () => useContext(ListPaneContext);

/** The room that the floating tab bar takes at the foot of a tab's screen. */
export const TabBarRoomContext = createContext(0);

export const useTabBarRoom = () => useContext(TabBarRoomContext);

/** Opens a screen on top of this one. From a list pane it takes the place of whatever is open beside it. */
export function useOpenScreen() {
    const navigation = useNavigation();
    const isListPane = Boolean(useOpenBeside());
    return useCallback(
        (name, params) => {
            if (!isListPane) return navigation.navigate(name, params);
            navigation.dispatch((state) =>
                CommonActions.reset({ ...state, index: 1, routes: [state.routes[0], { name, params }] }),
            );
        },
        [navigation, isListPane],
    );
}

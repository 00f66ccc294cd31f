import { CommonActions, useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { sizes } from '../constants/theme';

export const useIsWide = () => useWindowDimensions().width >= sizes.wideFrom;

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

import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '../constants/theme';
import { useTabBarRoom } from './useLayout';

/** How far content must stay from the foot of the screen to clear the home bar, the tab bar and an add button. */
export function useFootRoom(hasAddButton) {
    const { bottom } = useSafeAreaInsets();
    return Math.max(bottom, useTabBarRoom()) + space.lg + (hasAddButton ? sizes.addButton + space.sm : 0);
}

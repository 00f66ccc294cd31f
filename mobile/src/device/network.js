import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Calls `onLost` when the network goes, and `onChance` whenever it is worth trying again at once. */
export function watchNetwork(serverUrl, { onLost, onChance }) {
    // Left alone, NetInfo on iOS asks a Google address whether the internet is there.
    NetInfo.configure({ reachabilityUrl: `${serverUrl}/api/health`, reachabilityShouldRun: () => false });
    const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => (isConnected === false ? onLost() : onChance()));
    // Android pauses timers in the background, so coming back is a reason to look too.
    const resumes = AppState.addEventListener('change', (state) => state === 'active' && onChance());
    return () => {
        stopNetInfo();
        resumes.remove();
    };
}

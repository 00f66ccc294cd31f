import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmHost } from './src/components/ConfirmHost';
import { ToastHost } from './src/components/ToastHost';
import { materialTheme } from './src/constants/materialTheme';
import { colors } from './src/constants/theme';
import { reportCrash } from './src/device/crashReports';
import { loadFonts } from './src/device/fonts';
import { KeyboardProvider } from './src/device/keyboard';
import { Root } from './src/navigation/Root';
import { CrashScreen } from './src/screens/system/CrashScreen';
import { keepFilesTidy } from './src/store/files/housekeeping';
import { restoreSession, useSession } from './src/store/session';

// These act as they load. A browser would otherwise run each only when something first uses it.
import './src/device/pickers';
import './src/locales';
import './src/navigation/StaffStack';
import './src/store/alerts/inboxCheck';
import './src/store/location/sharing';

SplashScreen.preventAutoHideAsync();
keepFilesTidy();

export default function App() {
    const [hasTriedFonts, setHasTriedFonts] = useState(false);
    const isRestored = useSession((session) => session.isRestored);
    const isReady = isRestored && hasTriedFonts;

    useEffect(() => {
        // If a font fails, the system's stands in.
        Promise.allSettled([loadFonts()]).then(() => setHasTriedFonts(true));
        restoreSession();
    }, []);

    useEffect(() => {
        if (isReady) SplashScreen.hideAsync();
    }, [isReady]);

    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
                <KeyboardProvider>
                    <PaperProvider theme={materialTheme}>
                        <StatusBar style="light" />
                        <ErrorBoundary FallbackComponent={CrashScreen} onError={reportCrash}>
                            {isReady && <Root />}
                        </ErrorBoundary>
                        <ConfirmHost />
                    </PaperProvider>
                    <ToastHost />
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1, backgroundColor: colors.page },
});

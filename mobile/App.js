import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmHost } from './src/components/ConfirmHost';
import { ToastHost } from './src/components/ToastHost';
import { materialTheme } from './src/constants/materialTheme';
import { colors } from './src/constants/theme';
import { fontFiles } from './src/constants/typography';
import { reportCrash } from './src/device/crashReports';
import './src/locales';
import { Root } from './src/navigation/Root';
import { CrashScreen } from './src/screens/system/CrashScreen';
import { restoreSession, useSession } from './src/store/session';

SplashScreen.preventAutoHideAsync();

export default function App() {
    const [fontsLoaded, fontError] = useFonts(fontFiles);
    const isRestored = useSession((session) => session.isRestored);
    const isReady = isRestored && (fontsLoaded || Boolean(fontError));

    useEffect(() => {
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

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../constants/theme';
import { hasNativeScreens } from '../device/screens';
import { useIsWide } from '../hooks/useLayout';
import { useSession } from '../store/session';
import { Coverable } from './Coverable';

const { Navigator, Screen } = createStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

const WITHOUT_SLIDING = { animation: 'none', detachPreviousScreen: false };

// The same screen with another id is another screen, so nothing of one thread carries over to the next.
const getId = ({ params }) => params?.id;

/** A stack of `screens` with addresses. It starts where the app was asked to go, if that is among them. */
export function ScreenStack({ screens, linking, onReady, around: Around = Fragment, ...navigatorProps }) {
    const { t } = useTranslation();
    const [initialState] = useState(() => linking.startStateFor(useSession.getState().startPath));
    const slides = !useIsWide() && hasNativeScreens;
    const screenOptions = { headerShown: false, cardStyle: styles.card, ...(!slides && WITHOUT_SLIDING) };
    return (
        <NavigationContainer
            theme={THEME}
            linking={linking.options}
            initialState={initialState}
            onReady={onReady}
            documentTitle={{ formatter: () => t('common.productName') }}
        >
            <BottomSheetModalProvider>
                <Navigator
                    screenOptions={screenOptions}
                    screenLayout={({ children }) => (
                        <Coverable>
                            <Around>{children}</Around>
                        </Coverable>
                    )}
                    {...navigatorProps}
                >
                    {screens.map(({ name, component }) => (
                        <Screen key={name} name={name} component={component} getId={getId} />
                    ))}
                </Navigator>
            </BottomSheetModalProvider>
        </NavigationContainer>
    );
}

const styles = StyleSheet.create({
    // Without this a browser scrolls the whole page instead of the list inside it.
    card: { flex: 1 },
});

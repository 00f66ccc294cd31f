import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../constants/theme';
import { useIsWide } from '../hooks/useLayout';
import { useSession } from '../store/session';

const { Navigator, Screen } = createStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

// The same screen with another id is another screen, so nothing of one thread carries over to the next.
const getId = ({ params }) => params?.id;

/** A stack of `screens` with addresses. It starts where the app was asked to go, if that is among them. */
export function ScreenStack({ screens, linking, onReady, ...navigatorProps }) {
    const { t } = useTranslation();
    const [initialState] = useState(() => linking.startStateFor(useSession.getState().startPath));
    const screenOptions = { headerShown: false, cardStyle: styles.card, ...(useIsWide() && { animation: 'none' }) };
    return (
        <NavigationContainer
            theme={THEME}
            linking={linking.options}
            initialState={initialState}
            onReady={onReady}
            documentTitle={{ formatter: () => t('common.productName') }}
        >
            <BottomSheetModalProvider>
                <Navigator screenOptions={screenOptions} {...navigatorProps}>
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

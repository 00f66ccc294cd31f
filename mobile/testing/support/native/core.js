// Every file in this folder is loaded before the tests. Only native modules may be replaced.
jest.mock(
    '@react-native-async-storage/async-storage',
    () => require('../hardware').phoneHardware.modules().asyncStorage,
);
jest.mock('expo-secure-store', () => require('../hardware').phoneHardware.modules().secureStore);
jest.mock('@react-native-community/netinfo', () => require('../hardware').phoneHardware.modules().netInfo);
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes) }));
jest.mock('expo-linking', () => ({ createURL: (path) => `tcb://${path}`, getInitialURL: jest.fn(async () => null) }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Asia/Seoul' }] }));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: box(800),
        measureFirstChildLayout: box(800),
        measureItemLayout: box(60),
    };
});

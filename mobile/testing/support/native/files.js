jest.mock('expo-file-system', () => require('../phoneFiles').fileSystem);
jest.mock('expo-image-manipulator', () => require('../phoneFiles').imageManipulator);
jest.mock('expo-image-picker', () => ({
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => {}) }));
jest.mock('expo-image', () => ({
    Image: Object.assign((props) => require('react').createElement('ExpoImage', props), {
        clearMemoryCache: jest.fn(async () => true),
    }),
}));

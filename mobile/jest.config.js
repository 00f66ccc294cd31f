const { readdirSync } = require('node:fs');

const NATIVE_STAND_INS = readdirSync(`${__dirname}/testing/support/native`).map(
    (file) => `<rootDir>/testing/support/native/${file}`,
);

const UNTRANSPILED = [
    '(jest-)?react-native',
    '@react-native',
    '@react-navigation',
    '@gorhom',
    '@shopify',
    '@?expo',
    'react-error-boundary',
    'standard-navigation',
    'uuid',
];

function project(displayName, platform, folders) {
    const { moduleNameMapper, watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
    return {
        ...preset,
        displayName,

        testMatch: folders.map((folder) => `<rootDir>/${folder}/**/*.test.{js,jsx}`),
        setupFilesAfterEnv: ['<rootDir>/testing/support/setUp.js', ...NATIVE_STAND_INS],
        transform: {
            ...preset.transform,
            '\\.[jt]sx?$': [
                'babel-jest',
                {
                    caller: { name: 'metro', bundler: 'metro', platform },
                    configFile: require.resolve('./babel.config.js'),
                },
            ],
        },
        transformIgnorePatterns: [
            `/node_modules/(?!${UNTRANSPILED.join('|')})`,
            '/node_modules/react-native-worklets/plugin/',
        ],
        moduleNameMapper: {
            ...moduleNameMapper,
            // Its phone build needs XMLHttpRequest. The Node build lets the tests reach a real server.
            '^axios$': require.resolve('axios'),
            // The source, which Metro also takes: the worklets of their CommonJS builds do not run.
            '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
            '^react-native-gesture-handler/(ReanimatedSwipeable)$': 'react-native-gesture-handler/src/components/$1',
        },
    };
}

module.exports = {
    testTimeout: 90_000,
    projects: [
        project('ios', 'ios', ['testing/screens']),
        project('android', 'android', ['testing/screens']),
        project('store', 'android', ['testing/store', 'src']),
    ],
};

import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

/** Each layer of the app may import only from the layers after it. */
const APP_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'api', 'device'];
const APP_LEAVES = ['constants', 'utils', 'locales'];

const inApp = (folder) => `./mobile/src/${folder}`;

const importDirections = [
    ...APP_LAYERS.slice(1).map((layer, index) => ({
        target: inApp(layer),
        from: APP_LAYERS.slice(0, index + 1).map(inApp),
    })),
    { target: APP_LEAVES.map(inApp), from: APP_LAYERS.map(inApp) },
    { target: './mobile/src', from: './server' },
    { target: './server', from: './mobile' },
    { target: './server/platform', from: './server/features' },
    { target: './domain', from: ['./server', './mobile'] },
];

export default defineConfig([
    globalIgnores(['mobile/dist', 'mobile/.expo', 'mobile/android', 'mobile/ios', 'data', 'test-results', '.cache']),
    js.configs.recommended,
    expo,
    {
        languageOptions: { ecmaVersion: 'latest' },
        settings: { 'import/ignore': ['node_modules'] },
        rules: {
            'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: importDirections }],
            'import/no-cycle': ['error', { ignoreExternal: true }],
            // The resolver does not read a package's `exports`. Node and Metro check those.
            'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'prefer-const': 'error',
            'max-lines': ['error', 300],
        },
    },
    {
        files: ['server/**', 'scripts/**', 'soak/**', 'bench/**', 'e2e/**', 'mobile/testing/**', 'mobile/*.js', '*.js'],
        languageOptions: { globals: globals.node },
    },
    {
        files: ['server/**', 'scripts/**', 'soak/**', 'bench/**', 'e2e/**'],
        rules: { 'react-hooks/rules-of-hooks': 'off', 'expo/no-env-var-destructuring': 'off' },
    },
    {
        files: ['mobile/src/**'],
        ignores: ['**/*.web.{js,jsx}'],
        rules: { 'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage'] },
    },
    {
        files: ['mobile/testing/**', 'mobile/**/*.test.{js,jsx}'],
        languageOptions: { globals: globals.jest },
    },
]);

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

/** What browsers have and React Native has too. */
const ON_PHONES = `AbortController AbortSignal URL URLSearchParams WebSocket TextEncoder TextDecoder console performance
    setTimeout clearTimeout setInterval clearInterval requestAnimationFrame cancelAnimationFrame
    requestIdleCallback cancelIdleCallback queueMicrotask structuredClone`.split(/\s+/);

const NOT_ON_PHONES = [
    ...Object.keys(globals.browser).filter((name) => !ON_PHONES.includes(name)),
    ...['globalThis', 'global', 'Buffer', 'FinalizationRegistry', 'Iterator'],
];

/** What Chromium has and React Native's Hermes lacks. mobile/testing/support/hermes.js holds libraries to the same. */
const NOT_IN_HERMES = [
    'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync|throwIfAborted|try)$/]',
    'MemberExpression[object.name=Intl][property.name!=/^(DateTimeFormat|NumberFormat|Collator)$/]',
    // The helpers of iterators, as in `map.values().filter(…)`.
    'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!=next]',
    'MemberExpression[object.callee.property.name=matchAll][property.name!=next]',
    'Literal[regex.flags=/v/]',
].map((selector) => ({ selector, message: 'Hermes, which runs the app on phones, lacks this.' }));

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
        files: ['mobile/src/**', 'mobile/App.js', 'mobile/index.js', 'domain/**'],
        ignores: ['**/*.web.{js,jsx}', '**/*.test.js'],
        rules: {
            'no-restricted-globals': ['error', ...NOT_ON_PHONES],
            'no-restricted-imports': ['error', { patterns: ['node:*', 'react-dom', 'react-native-web', '*.web'] }],
            'no-restricted-syntax': [
                'error',
                ...NOT_IN_HERMES,
                { selector: 'JSXOpeningElement[name.name=/^[a-z]/]', message: 'A phone has no HTML elements.' },
                {
                    selector:
                        'JSXElement[openingElement.name.name!=/Text$|^Caption$/] > JSXExpressionContainer > Literal[raw=/^[\'"]/]',
                    message: 'On a phone, text must stand inside a Text.',
                },
            ],
        },
    },
    {
        files: ['mobile/testing/**', 'mobile/**/*.test.{js,jsx}'],
        languageOptions: { globals: globals.jest },
    },
]);

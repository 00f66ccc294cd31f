module.exports = (api) => {
    api.cache.using(() => process.env.NODE_ENV);
    const isWeb = api.caller((caller) => caller?.platform === 'web');
    // A phone needs each worklet's source as a string too. A browser just calls the function.
    const webWorklets = ['react-native-worklets/plugin', { omitNativeOnlyData: true }];
    return {
        presets: [['babel-preset-expo', { worklets: !isWeb }]],
        plugins: isWeb ? [webWorklets] : [],
        // Keeps the parts of Paper that we do not use out of the bundle.
        env: { production: { plugins: ['react-native-paper/babel'] } },
    };
};

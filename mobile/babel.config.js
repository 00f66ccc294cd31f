module.exports = (api) => {
    api.cache.using(() => process.env.NODE_ENV);
    return {
        presets: ['babel-preset-expo'],
        // Keeps the parts of Paper that we do not use out of the bundle.
        env: { production: { plugins: ['react-native-paper/babel'] } },
    };
};

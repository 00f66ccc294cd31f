// The page inside never loads. A test plays its part through the view's `onMessage` and `injectedScripts`.
jest.mock('react-native-webview', () => {
    const { createElement, useImperativeHandle, useState } = require('react');
    const { View } = require('react-native');
    function WebView({ ref, ...props }) {
        const [injectedScripts] = useState([]);
        useImperativeHandle(ref, () => ({ injectJavaScript: (script) => injectedScripts.push(script) }));
        return createElement(View, { ...props, injectedScripts });
    }
    return { WebView };
});

import './hermes';
import 'react-native-gesture-handler/jestSetup';

global.WebSocket = require('ws');
// Expo's reaches nothing here. The app never calls it, but the helpers that set a test up do.
global.fetch = require('node:vm').runInThisContext('fetch');
// Every call of a workspace listens to one signal. Only Node counts listeners.
require('node:events').setMaxListeners(1000);

// Libraries warn of deprecations, and of native views that a test renderer lacks.
console.warn = () => {};

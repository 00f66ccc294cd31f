import './hermes';
import 'react-native-gesture-handler/jestSetup';

global.WebSocket = require('ws');
// Every call of a workspace listens to one signal. Only Node counts listeners.
require('node:events').setMaxListeners(1000);

// Libraries warn of deprecations, and of native views that a test renderer lacks.
console.warn = () => {};

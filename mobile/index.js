import { registerRootComponent } from 'expo';
import App from './App';
import { startCrashReports } from './src/device/crashReports';

startCrashReports();
registerRootComponent(App);

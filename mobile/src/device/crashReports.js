import { TurboModuleRegistry } from 'react-native';

let report = null;

/** Crashlytics is in the build only if the builder supplied its files; without it, reports are dropped. */
export function startCrashReports() {
    if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return;
    const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
    const crashlytics = getCrashlytics();
    report = (error) => recordError(crashlytics, error);
}

export const reportCrash = (error) => report?.(error);

// Crashlytics has no browser version. React already writes a caught error to the console.
export function startCrashReports() {}

export function reportCrash() {}

const { existsSync } = require('node:fs');
const path = require('node:path');

const ifPresent = (name) => (existsSync(path.join(__dirname, name)) ? `./${name}` : undefined);

/** The builder's own Firebase files. Without them Crashlytics is left out of the build. */
module.exports = { android: ifPresent('google-services.json'), ios: ifPresent('GoogleService-Info.plist') };

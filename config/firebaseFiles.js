const { existsSync } = require('node:fs');

const found = (path) => (existsSync(path) ? path : undefined);

// They are kept out of git. EAS hands a build its copies through these two variables.
const android = found(process.env.GOOGLE_SERVICES_JSON ?? 'google-services.json');
const ios = found(process.env.GOOGLE_SERVICE_INFO_PLIST ?? 'GoogleService-Info.plist');

module.exports = { android, ios, hasFirebase: Boolean(android ?? ios) };

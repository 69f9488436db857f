const androidFile = process.env.GOOGLE_SERVICES_JSON;
const iosFile = process.env.GOOGLE_SERVICES_PLIST;

/** Firebase fails to build without its configuration files, so it is linked only when they are given. */
module.exports = { androidFile, iosFile, hasFirebase: Boolean(androidFile || iosFile) };

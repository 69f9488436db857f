const { withDangerousMod } = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const path = require('node:path');

/** Adds the drawable that notifee shows in Android's status bar, where the launcher icon is a blank disc. */
module.exports = function withNotificationIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, 'assets/notification-icon.xml'),
        path.join(platformProjectRoot, 'app/src/main/res/drawable/ic_notification.xml'),
      );
      return modConfig;
    },
  ]);
};

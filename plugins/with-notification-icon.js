const { cp } = require("node:fs/promises");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

/** Adds the `notification_icon` drawable, since Notifee has no config plugin of its own. */
module.exports = function withNotificationIcon(config, { image }) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, image),
        path.join(platformProjectRoot, "app/src/main/res/drawable-xxxhdpi/notification_icon.png"),
      );
      return modConfig;
    },
  ]);
};

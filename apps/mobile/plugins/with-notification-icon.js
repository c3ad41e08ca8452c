const { cp } = require("node:fs/promises");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

/** Adds a 96-pixel picture as the drawable `notification_icon`; notifee has no plugin to do it. */
module.exports = (config, picture) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await cp(
        path.join(projectRoot, picture),
        path.join(platformProjectRoot, "app/src/main/res/drawable-xxxhdpi/notification_icon.png"),
      );
      return mod;
    },
  ]);

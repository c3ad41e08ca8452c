import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import plist from "plist";
import { command } from "./lib/command";
import { libraryManifests, prebuildCopy } from "./lib/native-projects";

const androidPermissions = {
  ACCESS_NETWORK_STATE: "the offline banner",
  INTERNET: "Supabase",
  POST_NOTIFICATIONS: "reminders",
  READ_EXTERNAL_STORAGE: "the photo picker, up to Android 12",
  RECEIVE_BOOT_COMPLETED: "reminders after a restart",
  VIBRATE: "haptics",
  WAKE_LOCK: "the background refresh",
  WRITE_EXTERNAL_STORAGE: "the photo picker, up to Android 12",
};

const read = (...parts: string[]) => readFileSync(path.join(...parts), "utf8");

function checkIos(project: string) {
  const info = plist.parse(read(project, "Leeway/Info.plist")) as plist.PlistObject;
  const xcode = read(project, "Leeway.xcodeproj/project.pbxproj");
  assert.match(xcode, /PRODUCT_BUNDLE_IDENTIFIER = "?app\.leeway\.mobile"?;/);
  assert.deepEqual(info.CFBundleURLTypes, [
    { CFBundleURLSchemes: ["leeway", "app.leeway.mobile"] },
  ]);
  assert.match(read(project, "Leeway/Leeway.entitlements"), /applinks:leeway\.example\.com/);

  const asked = Object.keys(info).filter((key) => key.endsWith("UsageDescription"));
  assert.deepEqual(asked.sort(), [
    "NSLocalNetworkUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
  // The first is the development client's, and this build phase takes it out of a release.
  assert.match(xcode, /Strip Local Network Keys for Release/);
  assert.match(String(info.NSPhotoLibraryUsageDescription), /^Leeway .* cover of your trip/);
}

function checkAndroid(project: string) {
  const manifest = read(project, "app/src/main/AndroidManifest.xml");
  assert.match(read(project, "app/build.gradle"), /applicationId 'app\.leeway\.mobile'/);
  assert.match(manifest, /android:scheme="leeway"/);
  assert.match(manifest, /android:host="leeway\.example\.com" android:pathPrefix="\/join\/"/);
  assert.match(manifest, /android:host="leeway\.example\.com" android:pathPrefix="\/friend\/"/);
  assert.match(manifest, /android:allowBackup="false"/);

  const tags = [manifest, ...libraryManifests()].join().match(/<uses-permission\s[^>]+>/g) ?? [];
  const nameOf = (tag: string) => /android:name="(?:android\.permission\.)?(.+?)"/.exec(tag)?.[1];
  const blocked = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  const asked = new Set(tags.map(nameOf).filter((name) => !blocked.includes(name)));
  assert.deepEqual([...asked].sort(), Object.keys(androidPermissions));

  const properties = read(project, "gradle.properties");
  assert.match(properties, /^AsyncStorage_db_size_in_MB=64$/m);
  const notifee = /"url":"(.+?notifee.+?)"/.exec(properties)?.[1];
  assert(notifee && existsSync(path.join(project, "app", notifee)), "No notifee repository.");

  const resources = path.join(project, "app/src/main/res");
  const icon = path.join(resources, "drawable-xxxhdpi/notification_icon.png");
  assert(existsSync(icon), "No notification icon.");
  assert.match(read(resources, "values/strings.xml"), /"ExpoLocalization_supportsRTL".*>false</);
  for (const file of ["values/styles.xml", "values/colors.xml", "values-night/colors.xml"])
    assert.match(read(resources, file), /name="colorAccent"/);
}

await command(async () => {
  const app = await prebuildCopy();
  checkIos(path.join(app, "ios"));
  checkAndroid(path.join(app, "android"));
  console.log("The iOS and Android projects have the right ids, links and permissions.");
});

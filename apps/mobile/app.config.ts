import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

// Each variant has its own id and scheme, so all three can be installed on one phone.
const variants: Record<string, { name: string; id: string; scheme: string }> = {
  production: { name: "Leeway", id: "app.leeway.mobile", scheme: "leeway" },
  preview: { name: "Leeway Preview", id: "app.leeway.mobile.preview", scheme: "leeway-preview" },
  development: { name: "Leeway Dev", id: "app.leeway.mobile.dev", scheme: "leeway-dev" },
};
const variant = variants[process.env.APP_VARIANT || "production"];
if (!variant) throw new Error(`APP_VARIANT must be one of: ${Object.keys(variants).join(", ")}.`);

const linkOrigin = process.env.EXPO_PUBLIC_LINK_ORIGIN;
const linkHosts = linkOrigin ? [new URL(linkOrigin).hostname] : undefined;

const brand = (name: string) => `./assets/brand/${name}.png`;

export default {
  name: variant.name,
  slug: "leeway",
  description: "See whether your holiday fund and your leave will cover every trip.",
  version,
  scheme: variant.scheme,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: brand("icon"),
  ios: {
    bundleIdentifier: variant.id,
    associatedDomains: linkHosts?.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: variant.id,
    // A backup would carry the session and the cached plan off the phone.
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: "#171717",
      foregroundImage: brand("adaptive-foreground"),
      monochromeImage: brand("adaptive-monochrome"),
    },
    // Notifee, NetInfo and Expo's template ask for these, for features that Leeway doesn't use.
    blockedPermissions: [
      "android.permission.ACCESS_NOTIFICATION_POLICY",
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS",
      "android.permission.FOREGROUND_SERVICE",
      "android.permission.SCHEDULE_EXACT_ALARM",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
    intentFilters: linkHosts?.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: ["/join/", "/friend/"].map((pathPrefix) => ({ scheme: "https", host, pathPrefix })),
    })),
  },
  web: { output: "single", favicon: brand("favicon") },
  plugins: [
    "expo-router",
    // In a right-to-left language Android would mirror the views, but not the drawings under them.
    ["expo-localization", { supportsRTL: false }],
    "expo-background-task",
    ["expo-dev-client", { addGeneratedScheme: variant === variants.development }],
    [
      "expo-image-picker",
      {
        photosPermission: "Leeway uses the photo you choose as the cover of your trip.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        imageWidth: 112,
        image: brand("splash-light"),
        backgroundColor: "#ffffff",
        dark: { image: brand("splash-dark"), backgroundColor: "#0a0a0a" },
      },
    ],
    [
      "expo-build-properties",
      {
        ios: { enableSceneSupport: true },
        // Notifee's core is a Maven repository inside its package. The path starts at android/app.
        android: {
          extraMavenRepos: ["../../../../node_modules/@notifee/react-native/android/libs"],
        },
      },
    ],
    ["./plugins/with-accent-colour", { light: "#1d58e0", dark: "#74aefb" }],
    ["./plugins/with-notification-icon", brand("notification")],
    ["./plugins/with-storage-limit", { megabytes: 64 }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
} satisfies ExpoConfig;

import type { ExpoConfig } from "expo/config";

export default {
  name: "Leeway",
  slug: "leeway",
  version: "1.0.0",
  scheme: "leeway",
  userInterfaceStyle: "automatic",
  web: { output: "single" },
  plugins: ["expo-router"],
  experiments: { typedRoutes: true, reactCompiler: true },
} satisfies ExpoConfig;

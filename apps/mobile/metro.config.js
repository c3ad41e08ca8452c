const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { version } = require("./package.json");

const config = getDefaultConfig(__dirname);

// Settings and the version are written into the compiled files, but Metro's cache ignores them.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
config.cacheVersion = JSON.stringify([version, settings.sort()]);

// By default every project on the computer shares, and can clear, one cache.
config.cacheStores = ({ FileStore }) => [
  new FileStore({ root: path.join(__dirname, "../../.local/metro-cache") }),
];

module.exports = config;

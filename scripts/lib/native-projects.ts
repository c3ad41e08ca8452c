import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { strFromU8, unzipSync } from "fflate";
import { appFolder, inApp } from "./expo";
import { exampleSettings } from "./release-bundles";

/** Generates the iOS and Android projects in a temporary copy of the app, and gives its folder. */
export async function prebuildCopy() {
  const root = mkdtempSync(path.join(tmpdir(), "leeway-native-"));
  process.on("exit", () => rmSync(root, { recursive: true }));
  const copy = path.join(root, appFolder);
  const generated = ["android", "ios"].map((folder) => path.join(appFolder, folder));
  cpSync(appFolder, copy, { recursive: true, filter: (file) => !generated.includes(file) });
  symlinkSync(path.resolve("node_modules"), path.join(root, "node_modules"), "junction");
  await inApp({ cwd: copy, stdio: "pipe", env: exampleSettings })`expo prebuild --no-install`;
  return copy;
}

function manifestsInArchives(folder: string) {
  return readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".aar"))
    .flatMap(
      (file) => unzipSync(readFileSync(path.join(folder, file)))["AndroidManifest.xml"] ?? [],
    )
    .map((bytes) => strFromU8(bytes));
}

/** The libraries' Android manifests, which Gradle merges into the app's. */
export function libraryManifests() {
  const { packages } = JSON.parse(readFileSync("package-lock.json", "utf8"));
  return Object.keys(packages).flatMap((folder) => {
    const manifest = path.join(folder, "android/src/main/AndroidManifest.xml");
    const archives = path.join(folder, "android/libs");
    return [
      ...(existsSync(manifest) ? [readFileSync(manifest, "utf8")] : []),
      ...(existsSync(archives) ? manifestsInArchives(archives) : []),
    ];
  });
}

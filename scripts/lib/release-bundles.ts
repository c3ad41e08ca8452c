import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";
import { inApp } from "./expo";

export interface Bundle {
  platform: string;
  code: string;
  /** Every file that went in, by its path from the project's root. */
  sources: { file: string; text: string }[];
}

// Without settings, the minifier could drop everything but the screen that asks for them.
export const exampleSettings = {
  APP_VARIANT: "production",
  EXPO_PUBLIC_SUPABASE_URL: "https://supabase.example.com",
  EXPO_PUBLIC_SUPABASE_ANON_KEY: "sb_publishable_example",
  EXPO_PUBLIC_LINK_ORIGIN: "https://leeway.example.com",
};

function readBundle(file: string): Bundle {
  const map: { sources: string[]; sourcesContent: string[] } = JSON.parse(
    readFileSync(`${file}.map`, "utf8"),
  );
  return {
    platform: path.basename(path.dirname(file)),
    code: readFileSync(file, "utf8"),
    sources: map.sources.map((source, index) => ({
      file: source.replace(/^\//, ""),
      text: map.sourcesContent[index] ?? "",
    })),
  };
}

/** Exports the iOS, Android and web bundles as JavaScript, before Hermes would compile them. */
export async function releaseBundles() {
  const folder = path.resolve(".local/release");
  console.log("Exporting the release bundles…");
  await inApp({
    stdio: "pipe",
    env: exampleSettings,
  })`expo export --source-maps --no-bytecode --output-dir ${folder}`;
  return readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".js"))
    .map((file) => readBundle(path.join(folder, file)));
}

const countKilobytes = (data: string | Buffer) => Math.round(Buffer.byteLength(data) / 1000);

/** Prints one row for each bundle. The web export has an entry bundle and lazily loaded chunks. */
export function printBundleSizes(bundles: Bundle[]) {
  const rows = bundles.map(({ platform, code }) => ({
    Platform: platform,
    "JavaScript, kB": countKilobytes(code),
    "Gzipped, kB": countKilobytes(gzipSync(code)),
  }));
  console.table(rows);
}

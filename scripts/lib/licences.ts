import { readdirSync, readFileSync } from "node:fs";
import { appFolder } from "./expo";
import type { Bundle } from "./release-bundles";

export const licencesFile = `${appFolder}/assets/licences.json`;

const packageFolder = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const copyrightLine = /^[ \t]*Copyright:? +(\([cC]\)|©|\d{4}).*$/gm;

/** Joins hard-wrapped lines, so that a text fits any screen and equal texts compare equal. */
const unwrap = (text: string) =>
  text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter(Boolean)
    .join("\n\n");

function readLicence(folder: string) {
  const { name, version, license } = JSON.parse(readFileSync(`${folder}/package.json`, "utf8"));
  const whole = readdirSync(folder)
    .filter((file) => /^(licen[cs]e|notice)/i.test(file))
    .map((file) => readFileSync(`${folder}/${file}`, "utf8"))
    .join("\n\n");
  return {
    name: String(name),
    version: String(version),
    licence: String(license),
    copyright: [...new Set(whole.match(copyrightLine)?.map(unwrap))].join("\n"),
    text: unwrap(whole.replace(copyrightLine, "")),
  };
}

/** The JSON for About: the packages in the bundles, each pointing to one of the distinct texts. */
export function licencesOf(bundles: Bundle[]) {
  const folders = bundles.flatMap(({ sources }) =>
    sources.flatMap(({ file }) => packageFolder.exec(file)?.[0] ?? []),
  );
  const byRelease = new Map(
    [...new Set(folders)].map(readLicence).map((one) => [`${one.name} ${one.version}`, one]),
  );
  const found = [...byRelease].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, one]) => one);
  // A few packages name their licence but ship no copy of it.
  for (const one of found) {
    one.text ||= found.find((other) => other.licence === one.licence && other.text)?.text ?? "";
  }
  const texts = [...new Set(found.map(({ text }) => text))];
  const packages = found.map((one) => ({ ...one, text: texts.indexOf(one.text) }));
  return `${JSON.stringify({ packages, texts }, null, 1)}\n`;
}

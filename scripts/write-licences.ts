import { writeFile } from "node:fs/promises";
import { command } from "./lib/command";
import { licencesFile, licencesOf } from "./lib/licences";
import { releaseBundles } from "./lib/release-bundles";

await command(async () => {
  await writeFile(licencesFile, licencesOf(await releaseBundles()));
  console.log(`Wrote ${licencesFile}.`);
});

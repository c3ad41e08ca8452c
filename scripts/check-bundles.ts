import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { command, UsageError } from "./lib/command";
import { findLeaks } from "./lib/leaks";
import { licencesFile, licencesOf } from "./lib/licences";
import { printBundleSizes, releaseBundles } from "./lib/release-bundles";

await command(async () => {
  const password = /password is `(.+?)`/.exec(await readFile("dev/README.md", "utf8"))?.[1];
  assert(password, "dev/README.md no longer says what the test password is.");

  const bundles = await releaseBundles();
  const withApp = bundles.filter(({ sources }) =>
    sources.some(({ file }) => file === "apps/mobile/src/data/client.ts"),
  );
  // If source maps stopped naming files this way, the search below would pass by finding nothing.
  assert.deepEqual(withApp.map(({ platform }) => platform).sort(), ["android", "ios", "web"]);

  printBundleSizes(bundles);

  const problems = bundles.flatMap((bundle) =>
    findLeaks(bundle, password).map((leak) => `The ${bundle.platform} bundle holds ${leak}.`),
  );
  if ((await readFile(licencesFile, "utf8")) !== licencesOf(bundles)) {
    problems.push("The bundles' packages have changed. Run `npm run licences`.");
  }
  if (problems.length > 0) throw new UsageError(problems.join("\n"));
  console.log("No bundle holds a test login, a secret key or development code.");
});

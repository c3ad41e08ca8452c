import { command, run } from "./lib/command";
import { appFolder, inApp } from "./lib/expo";

await command(async () => {
  // This is how Expo writes the types of the routes with no development server running.
  await inApp({ stdio: "pipe" })`expo customize tsconfig.json`;
  for (const project of ["packages/core", appFolder, ".", "tsconfig.functions.json"]) {
    await run`tsc -p ${project}`;
  }
});

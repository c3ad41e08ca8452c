import { parseArgs } from "node:util";
import getPort, { portNumbers } from "get-port";
import { renderUnicodeCompact } from "uqr";
import { command } from "./lib/command";
import { inApp } from "./lib/expo";
import { loopback, ownAddress, relay } from "./lib/network";
import { loadSettings } from "./lib/settings";
import { readSupabaseConfig, supabaseCli } from "./lib/supabase-cli";

async function startLocalSupabase(host: string) {
  const port = Number((await readSupabaseConfig()).api?.port);
  const cli = await supabaseCli(".", port);
  console.log("No Supabase project is set, so a local one is starting…");
  cli.stopOnExit();
  await cli.start();
  if (!cli.inDocker && host !== loopback) await relay(host, port);

  const stack = await cli.status();
  const url = `http://${host}:${port}`;
  process.env.EXPO_PUBLIC_SUPABASE_URL = url;
  process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY = stack.anonKey;
  console.log(`\nTest logins:    dev/README.md`);
  console.log(`Sign-in codes:  ${stack.mailViewerUrl ?? stack.mailLog}`);
  return url;
}

await command(async () => {
  const { values } = parseArgs({
    options: { port: { type: "string" }, localhost: { type: "boolean" } },
  });
  const project = loadSettings();
  const { env } = process;
  const host = (env.REACT_NATIVE_PACKAGER_HOSTNAME ||= values.localhost ? loopback : ownAddress());
  const port = values.port ?? (await getPort({ port: portNumbers(8081, 8099) }));
  const phoneLink = `exp://${host}:${port}`;

  console.log(`Supabase:       ${project ?? (await startLocalSupabase(host))}`);
  console.log(`In a browser:   http://localhost:${port}`);
  console.log(`In Expo Go:     ${phoneLink}\n`);

  // Expo draws its own QR code only for a terminal.
  if (!process.stdout.isTTY || env.CI) console.log(renderUnicodeCompact(phoneLink, { border: 2 }));

  // With no desktop, Expo fails on opening the browser and its debugger.
  if (process.platform === "linux" && !env.DISPLAY && !env.WAYLAND_DISPLAY) {
    env.BROWSER ??= "none";
    env.EXPO_UNSTABLE_HEADLESS = "1";
  }

  const reach = values.localhost ? "--localhost" : "--lan";
  await inApp`expo start --go --web ${reach} --port ${port}`;
});

import { cp, mkdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { stringify } from "smol-toml";
import { installChromiumIfMissing } from "./chromium";
import { readSupabaseConfig, supabaseCli } from "./supabase-cli";
import { exportWeb, serveWeb } from "./web";

const base = Number(process.env.LEEWAY_TEST_PORT || 54400);
const ports = {
  api: base,
  database: base + 3,
  shadow: base + 4,
  mail: base + 5,
  inspector: base + 6,
  web: base + 10,
  rates: base + 11,
};
const workdir = path.resolve(`.local/test-${base}`);

/** The project's config with ports of its own, no seed, and room for many sign-ups a minute. */
async function testConfig() {
  const config = await readSupabaseConfig();
  const limits = ["email_sent", "sign_in_sign_ups", "token_refresh", "token_verifications"];
  return stringify({
    ...config,
    project_id: `leeway-test-${base}`,
    api: { ...config.api, port: ports.api },
    db: { ...config.db, port: ports.database, shadow_port: ports.shadow, seed: { enabled: false } },
    auth: { ...config.auth, rate_limit: Object.fromEntries(limits.map((name) => [name, 100_000])) },
    inbucket: { enabled: true, port: ports.mail },
    edge_runtime: { ...config.edge_runtime, inspector_port: ports.inspector },
    studio: { enabled: false },
    analytics: { enabled: false },
  });
}

async function startStack() {
  const cli = await supabaseCli(workdir, ports.api);
  await rm(workdir, { recursive: true, force: true });
  await mkdir(`${workdir}/supabase/functions`, { recursive: true });
  // Dotfiles stay behind: they hold real secrets and the link to a hosted project.
  await cp("supabase", `${workdir}/supabase`, {
    recursive: true,
    filter: (file) => !path.basename(file).startsWith("."),
  });
  await writeFile(`${workdir}/supabase/config.toml`, await testConfig());

  const rates = { port: ports.rates, secret: crypto.randomUUID() };
  const host = cli.inDocker ? "host.docker.internal" : "127.0.0.1";
  await writeFile(
    `${workdir}/supabase/functions/.env`,
    `RATES_SOURCE_URL=http://${host}:${rates.port}/\nRATES_SECRET=${rates.secret}\n`,
  );

  cli.stopOnExit();
  await cli.startEmpty();
  const stack = await cli.status();
  Object.assign(process.env, {
    LEEWAY_TEST_STACK: JSON.stringify({ ...stack, rates, webUrl: `http://127.0.0.1:${ports.web}` }),
    EXPO_PUBLIC_SUPABASE_URL: stack.url,
    EXPO_PUBLIC_SUPABASE_ANON_KEY: stack.anonKey,
  });
  return cli;
}

let started: ReturnType<typeof startStack> | undefined;

export function enterTestEnvironment() {
  // supabase-js wants a WebSocket, which Node 20 keeps behind a flag.
  process.env.NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ""} --experimental-websocket`;
  // Without the app's settings, nothing started from here can reach a hosted project.
  for (const name of Object.keys(process.env)) {
    if (name.startsWith("EXPO_PUBLIC_")) delete process.env[name];
  }
}

/** Starts an empty, migrated Supabase once, and names it in the environment of later programs. */
export const testStack = () => (started ??= startStack());

/** The test stack, with the web build served against it and a browser to open it in. */
export async function testApp() {
  await Promise.all([testStack(), installChromiumIfMissing()]);
  await exportWeb(`${workdir}/web`);
  await serveWeb(`${workdir}/web`, ports.web);
}

import { readFile } from "node:fs/promises";
import { execa, execaSync } from "execa";
import { parse, type TomlTable } from "smol-toml";
import which from "which";
import { run, UsageError } from "./command";

/** How to reach a local Supabase. Its mail goes either to a viewer or to a log file. */
export interface Stack {
  url: string;
  anonKey: string;
  serviceKey: string;
  databaseUrl: string;
  mailViewerUrl?: string;
  mailLog?: string;
}

const missing = `There is no "supabase" command on PATH.
Install the Supabase CLI and Docker: https://supabase.com/docs/guides/local-development
Or, to run the app on a hosted project, set EXPO_PUBLIC_SUPABASE_URL and
EXPO_PUBLIC_SUPABASE_ANON_KEY in the environment or in .env (see .env.example).`;

export async function readSupabaseConfig() {
  return parse(await readFile("supabase/config.toml", "utf8")) as Record<string, TomlTable>;
}

/**
 * The `supabase` command for the project in `workdir`. The official CLI runs in Docker and reads
 * its ports from config.toml; a Docker-free one takes the API's port on every call instead.
 */
export async function supabaseCli(workdir: string, port: number) {
  if (!which.sync("supabase", { nothrow: true })) throw new UsageError(missing);
  const inDocker = !(await execa`supabase --help`).stdout.includes("--port");
  const project = ["--workdir", workdir, ...(inDocker ? [] : ["--port", String(port)])];
  const output = async (...args: string[]) =>
    (await execa({ stderr: "inherit" })`supabase ${args} ${project}`).stdout;

  return {
    inDocker,
    /** Starts with the data it had, and applies new migrations. */
    async start() {
      await output("start");
      if (inDocker) await output("migration", "up");
    },
    async startEmpty() {
      await output("stop", "--no-backup");
      await (inDocker ? output("start") : output("db", "reset"));
      // The Docker-free stack initialises on its first REST request, which fails if it is concurrent.
      const { url, serviceKey } = await this.status();
      await fetch(`${url}/rest/v1/rate_snapshots`, { headers: { apikey: serviceKey } });
    },
    stopOnExit() {
      process.on("exit", () => execaSync({ reject: false })`supabase stop ${project}`);
    },
    testDatabase: (args: string[]) => run`supabase test db ${args} ${project}`,
    async status(): Promise<Stack> {
      const status = JSON.parse(await output("status", "-o", "json"));
      return {
        url: status.API_URL,
        anonKey: status.ANON_KEY,
        serviceKey: status.SERVICE_ROLE_KEY,
        databaseUrl: status.DB_URL,
        mailViewerUrl: status.MAILPIT_URL ?? status.INBUCKET_URL,
        mailLog: /^Log\b.*?: (.+)$/m.exec(await output("status"))?.[1],
      };
    },
  };
}

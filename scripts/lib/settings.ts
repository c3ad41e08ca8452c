import { existsSync } from "node:fs";
import { UsageError } from "./command";

const urlName = "EXPO_PUBLIC_SUPABASE_URL";
const keyName = "EXPO_PUBLIC_SUPABASE_ANON_KEY";

/** Whether `text` holds a key that bypasses row-level security, in either of Supabase's formats. */
export function holdsSecretKey(text: string) {
  const claims = [...text.matchAll(/eyJ[\w-]+\.(eyJ[\w-]+)\./g)].map(([, payload = ""]) =>
    Buffer.from(payload, "base64url").toString(),
  );
  return /sb_secret_[\w-]{8}/.test(text) || claims.some((claim) => claim.includes("service_role"));
}

/** The Supabase project that the settings name, if any. Settings that can't work are refused. */
export function namedProject(env: Record<string, string | undefined>) {
  for (const name of [urlName, "EXPO_PUBLIC_LINK_ORIGIN"]) {
    const address = env[name];
    if (address && !(/^https?:\/\//.test(address) && URL.canParse(address))) {
      throw new UsageError(`${name} must be a whole address, like https://example.com.`);
    }
  }

  const { [urlName]: url, [keyName]: key } = env;
  if (!url && !key) return undefined;
  if (!url || !key) {
    const [present, absent] = url ? [urlName, keyName] : [keyName, urlName];
    throw new UsageError(`${present} is set but ${absent} is not. Set both or neither.`);
  }
  if (holdsSecretKey(key)) {
    throw new UsageError(
      `${keyName} holds a secret key, which anyone could read in the app. Use the publishable key.`,
    );
  }
  return url;
}

/** Adds the root .env to the environment, whose own values win, and checks the result. */
export function loadSettings() {
  if (existsSync(".env")) process.loadEnvFile(".env");
  return namedProject(process.env);
}

import AsyncStorage from "@react-native-async-storage/async-storage";
import { createClient, type SupabaseClient } from "@supabase/supabase-js";

import type { Database } from "./database.types";
import { fetchWithDeadline } from "./deadline";
import { SETTINGS } from "./settings";

export const SESSION_KEY = "leeway-session";
const RENEWAL_RETRY_MS = 2_000;

export const forgetSession = () => AsyncStorage.removeItem(SESSION_KEY);

/**
 * Keeps trying to renew a token until the server answers. Told of a failure, the SDK would not try
 * again for a minute, and the app would stay offline that long after the network came back.
 */
const fetchForSdk: typeof fetch = (input, init) =>
  fetchWithDeadline(input, init).catch(async (error) => {
    if (!String(input).endsWith("grant_type=refresh_token")) throw error;
    await new Promise((resume) => setTimeout(resume, RENEWAL_RETRY_MS));
    return fetchForSdk(input, init);
  });

let client: SupabaseClient<Database> | undefined;

/** Made on first use, so that a build with no settings can still open and say so. */
export function supabase() {
  client ??= createClient<Database>(SETTINGS.supabaseUrl, SETTINGS.supabaseKey, {
    auth: { storage: AsyncStorage, storageKey: SESSION_KEY, detectSessionInUrl: false },
    global: { fetch: fetchForSdk },
  });
  return client;
}

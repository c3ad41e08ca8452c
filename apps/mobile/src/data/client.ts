import AsyncStorage from "@react-native-async-storage/async-storage";
import { createClient, type SupabaseClient } from "@supabase/supabase-js";

import type { Database } from "./database.types";
import { fetchWithDeadline } from "./deadline";
import { SETTINGS } from "./settings";

export const SESSION_KEY = "leeway-session";

let client: SupabaseClient<Database> | undefined;

/** Made on first use, so that a build with no settings can still open and say so. */
export function supabase() {
  client ??= createClient<Database>(SETTINGS.supabaseUrl, SETTINGS.supabaseKey, {
    auth: { storage: AsyncStorage, storageKey: SESSION_KEY, detectSessionInUrl: false },
    global: { fetch: fetchWithDeadline },
  });
  return client;
}

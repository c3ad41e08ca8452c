import AsyncStorage from "@react-native-async-storage/async-storage";
import { createClient, type SupabaseClient } from "@supabase/supabase-js";

import type { Database } from "./database.types";
import { fetchWithDeadline } from "./deadline";
import { SETTINGS } from "./settings";

export const SESSION_KEY = "leeway-session";
const NETWORK_ERROR_RETRY_MS = 2_000;
const HTTP_ERROR_RETRY_MS = 15_000;
/** The statuses with which Auth rejects a refresh token. Others, such as 429, are temporary. */
const TOKEN_REJECTED_STATUSES = [400, 401, 403, 404];

export const forgetSession = () => AsyncStorage.removeItem(SESSION_KEY);

/**
 * Retries a token refresh until Auth accepts or rejects the token. The SDK would wait a minute after
 * a network error, and would sign the user out after a rate limit or a paused project's response.
 */
const fetchWithRefreshRetry: typeof fetch = async (input, init) => {
  if (!String(input).endsWith("grant_type=refresh_token")) return fetchWithDeadline(input, init);
  while (true) {
    const response = await fetchWithDeadline(input, init).catch(() => null);
    if (response && (response.ok || TOKEN_REJECTED_STATUSES.includes(response.status)))
      return response;
    const delayMs = response ? HTTP_ERROR_RETRY_MS : NETWORK_ERROR_RETRY_MS;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
  }
};

let client: SupabaseClient<Database> | undefined;

/** Made on first use, so that a build with no settings can still open and say so. */
export function supabase() {
  client ??= createClient<Database>(SETTINGS.supabaseUrl, SETTINGS.supabaseKey, {
    auth: { storage: AsyncStorage, storageKey: SESSION_KEY, detectSessionInUrl: false },
    global: { fetch: fetchWithRefreshRetry },
  });
  return client;
}

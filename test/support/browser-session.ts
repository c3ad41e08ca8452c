import type { BrowserContext } from "@playwright/test";
import { newSession, type Login } from "./accounts";
import { stack } from "./stack";

/** Replaces what the browser has stored with a session, as if the account had just signed in. */
export async function placeSession(context: BrowserContext, account: Login) {
  const session = { name: "leeway-session", value: JSON.stringify(await newSession(account)) };
  await context.setStorageState({
    cookies: [],
    origins: [{ origin: stack.webUrl, localStorage: [session] }],
  });
}

/**
 * The server dates a session by the real clock, so to a browser set months ahead every new token
 * has already expired. Without `expires_at`, supabase-js counts `expires_in` from its own clock.
 */
export function dateSessionsByBrowserClock(context: BrowserContext) {
  return context.addInitScript(`{
    const send = fetch;
    window.fetch = async (...request) => {
      const response = await send(...request);
      if (response.status !== 200 || !response.url.includes("/auth/v1/")) return response;
      return Response.json({ ...(await response.json()), expires_at: undefined });
    };
  }`);
}

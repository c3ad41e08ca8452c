import { randomUUID } from "node:crypto";
import { createClient } from "@supabase/supabase-js";
import { stack } from "./stack";

/** A signed-out client; with `stack.serviceKey`, one that row-level security doesn't hold. */
export function newClient(key = stack.anonKey) {
  return createClient(stack.url, key, { auth: { persistSession: false, autoRefreshToken: false } });
}

export const newEmail = (role = "planner") => `${role.toLowerCase()}-${randomUUID()}@example.com`;

/** Signs up an account that hasn't been through onboarding, and keeps its client signed in. */
export async function newAccount(role?: string) {
  const login = { email: newEmail(role), password: randomUUID() };
  const client = newClient();
  const { data, error } = await client.auth.signUp(login);
  if (!data.session) throw error ?? new Error("Signing up gave no session.");
  return { ...login, id: data.session.user.id, client };
}

export type Account = Awaited<ReturnType<typeof newAccount>>;
export type Login = Pick<Account, "email" | "password">;

/** A further session for an account, as another device would have. */
export async function newSession({ email, password }: Login) {
  const { data, error } = await newClient().auth.signInWithPassword({ email, password });
  if (error) throw error;
  return data.session;
}

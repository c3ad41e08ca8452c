import { createClient } from "npm:@supabase/supabase-js@2.109.0";
import { Refusal } from "./refusal.ts";

export const service = createClient(
  Deno.env.get("SUPABASE_URL")!,
  Deno.env.get("SUPABASE_SERVICE_ROLE_KEY")!,
  { auth: { persistSession: false, autoRefreshToken: false } },
);

const RAISED_BY_SQL = "P0001";

/** Runs one SQL function, and so one transaction, as the service role. */
export async function transact<Result>(name: string, args: object): Promise<Result> {
  const { data, error } = await service.rpc(name, args);
  if (error?.code === RAISED_BY_SQL) throw new Refusal(error.message, 400, error.details ?? "");
  if (error) throw error;
  return data;
}

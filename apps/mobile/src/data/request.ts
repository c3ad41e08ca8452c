import {
  FunctionsHttpError,
  isAuthRefreshDiscardedError,
  isAuthRetryableFetchError,
} from "@supabase/supabase-js";

import { forgetSession, supabase } from "./client";
import type { Database } from "./database.types";
import { withDeadline } from "./deadline";
import { Failure } from "./failure";
import { REFUSALS } from "./refusals";

interface Reply {
  data: unknown;
  error: { message?: string; details?: string | null } | null;
  /** Zero when no answer came. */
  status: number;
}

/** Sends as the signed-in user, within a deadline, and throws only `Failure`. */
export function send(request: (signal: AbortSignal) => PromiseLike<Reply>, deadlineMs?: number) {
  return withDeadline(async (signal) => {
    const { auth } = supabase();
    await requireSession(await auth.getSession(), signal);
    let reply = await request(signal);
    // The device believes in a token that was revoked, or has expired by the server's clock.
    if (reply.status === 401) {
      await requireSession(await auth.refreshSession(), signal);
      reply = await request(signal);
    }
    if (reply.error) throw failureIn(reply);
    return reply.data;
  }, deadlineMs);
}

async function requireSession(
  { data, error }: { data: { session: unknown }; error: unknown },
  signal: AbortSignal,
) {
  // Past the deadline, the user has been told that this failed, so it must not be sent.
  if (signal.aborted || isAuthRetryableFetchError(error) || isAuthRefreshDiscardedError(error))
    throw new Failure("unreachable");
  if (data.session) return;
  // The SDK would keep a refused session, and report it as signed in, until its token expires.
  if (error) await forgetSession();
  throw new Failure("session_ended");
}

function failureIn({ error, status }: Reply) {
  const refusal = REFUSALS.find((code) => code === error?.message);
  if (refusal) return new Failure(refusal, error?.details ?? "");
  return new Failure(status === 0 ? "unreachable" : "server_failed");
}

type Procedures = Database["public"]["Functions"];

export type ArgumentsOf<Name extends keyof Procedures> = Procedures[Name]["Args"];

export const callRpc = <Name extends keyof Procedures>(name: Name, args?: ArgumentsOf<Name>) =>
  send((signal) => supabase().rpc(name, args).abortSignal(signal));

export const callFunction = (name: string, body: Record<string, unknown>) =>
  send(async (signal) => {
    const { data, error } = await supabase().functions.invoke(name, { body, signal });
    if (!(error instanceof FunctionsHttpError)) return { data, error, status: error ? 0 : 200 };
    const response: Response = error.context;
    return { data, error: await response.json().catch(() => ({})), status: response.status };
  });

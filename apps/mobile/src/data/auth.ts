import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  type AuthError,
  isAuthRetryableFetchError,
  isAuthSessionMissingError,
  type Session,
} from "@supabase/supabase-js";

import { forgetSession, SESSION_KEY, supabase } from "./client";
import { withDeadline } from "./deadline";
import { Failure, type FailureCode } from "./failure";
import { send } from "./request";

export interface Account {
  id: string;
  email: string;
}

const KNOWN_REFUSALS: Record<string, FailureCode> = {
  otp_expired: "wrong_code",
  invalid_credentials: "wrong_password",
  user_already_exists: "account_exists",
};

function throwIfRefused({ error }: { error: AuthError | null }) {
  if (!error) return;
  if (isAuthRetryableFetchError(error))
    throw new Failure(error.status ? "server_failed" : "unreachable");
  throw new Failure(KNOWN_REFUSALS[error.code ?? ""] ?? "sign_in_refused", error.message);
}

/** Creates the account too, if the address is new. */
export const mailCode = (email: string) =>
  supabase().auth.signInWithOtp({ email }).then(throwIfRefused);

export const enterWithCode = (email: string, token: string) =>
  supabase().auth.verifyOtp({ email, token, type: "email" }).then(throwIfRefused);

/** An address that is not confirmed yet is mailed a code, which finishes the job. */
export type PasswordOutcome = "signed-in" | "code-mailed";

export async function enterWithPassword(email: string, password: string): Promise<PasswordOutcome> {
  const reply = await supabase().auth.signInWithPassword({ email, password });
  if (reply.error?.code === "email_not_confirmed") {
    await mailCode(email);
    return "code-mailed";
  }
  throwIfRefused(reply);
  return "signed-in";
}

export async function createAccount(email: string, password: string): Promise<PasswordOutcome> {
  const reply = await supabase().auth.signUp({ email, password });
  throwIfRefused(reply);
  // With confirmations on, a taken address gets a user with no identities, and no mail.
  if (reply.data.user?.identities?.length === 0) throw new Failure("account_exists");
  return reply.data.session ? "signed-in" : "code-mailed";
}

export const setPassword = (password: string) =>
  send(async () => {
    const { data, error } = await supabase().auth.updateUser({ password });
    // Auth turns a token down with a 403, where `send` looks for a 401.
    if (error?.code === "bad_jwt" || isAuthSessionMissingError(error))
      return { data, error, status: 401 };
    // So that a retry after a lost reply succeeds.
    if (error?.code !== "same_password") throwIfRefused({ error });
    return { data, error: null, status: 200 };
  });

/** Ends this device's session on the server too, if it can be reached. */
export async function dropSession({ online }: { online: boolean }) {
  if (online) await withDeadline(() => supabase().auth.signOut({ scope: "local" })).catch(() => {});
  // The SDK keeps the session when its request fails.
  await forgetSession();
}

/** Reports who is signed in, and null only when nobody really is: never for want of a network. */
export function watchSession(report: (account: Account | null) => void) {
  const { auth } = supabase();
  const accountOf = ({ user }: Session) => ({ id: user.id, email: user.email ?? "" });
  const { data } = auth.onAuthStateChange((_event, session) => {
    if (session) report(accountOf(session));
    else void AsyncStorage.getItem(SESSION_KEY).then((stored) => stored ?? report(null));
  });
  return () => data.subscription.unsubscribe();
}

export function keepTokenFresh(wanted: boolean) {
  const { auth } = supabase();
  void (wanted ? auth.startAutoRefresh() : auth.stopAutoRefresh());
}

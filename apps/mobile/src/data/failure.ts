import type { REFUSALS } from "./refusals";

export type FailureCode =
  | (typeof REFUSALS)[number]
  | "unreachable"
  | "server_failed"
  | "session_ended"
  | "wrong_code"
  | "wrong_password"
  | "account_exists"
  | "sign_in_refused";

/** Everything that the data layer throws. Screens turn the code into a sentence. */
export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    /** The one value that the sentence needs, such as the place of a clashing stay. */
    readonly detail = "",
  ) {
    super(code);
  }
}

export const failureOf = (error: unknown) =>
  error instanceof Failure ? error : new Failure("server_failed");

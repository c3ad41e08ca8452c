import { Failure } from "./failure";

/** How long the user waits for an answer before the server counts as unreachable. */
const ANSWER_MS = 10_000;
/** For what is slow by nature: sending mail, or a photo. */
export const LONG_ANSWER_MS = 45_000;

/** Covers the whole call, since the SDK may spend half a minute on the token before it sends. */
export function withDeadline<Result>(
  work: (signal: AbortSignal) => Promise<Result>,
  ms = ANSWER_MS,
) {
  return new Promise<Result>((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      reject(new Failure("unreachable"));
      controller.abort();
    }, ms);
    void work(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Frees a hung connection: every later call would queue behind a token refresh that never ends. */
export const fetchWithDeadline: typeof fetch = (input, init) => {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), LONG_ANSWER_MS);
  return fetch(input, { ...init, signal: init?.signal ?? controller.signal }).finally(() =>
    clearTimeout(timer),
  );
};

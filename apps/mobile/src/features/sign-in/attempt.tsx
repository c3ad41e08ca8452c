import { useRef, useState } from "react";

import { type Failure, failureOf } from "@/data/failure";
import { failureText } from "@/features/forms/failure-text";
import { t } from "@/i18n/translate";
import { Notice } from "@/ui/notice";

const SLOW_MS = 4_000;

interface Progress<Action> {
  running?: Action;
  slow?: boolean;
  failure?: Failure;
}

/** One call to the sign-in service at a time. Once a call is slow, another may replace it. */
export function useAttempt<Action extends string>() {
  const [progress, setProgress] = useState<Progress<Action>>({});
  const latest = useRef({ blocking: false });

  function attempt(running: Action, call: () => Promise<void>) {
    if (latest.current.blocking) return;
    const own = { blocking: true };
    latest.current = own;
    const report = (next: Progress<Action>) => {
      own.blocking = false;
      if (latest.current === own) setProgress(next);
    };
    setProgress({ running });
    const timer = setTimeout(() => report({ running, slow: true }), SLOW_MS);
    void call()
      .finally(() => clearTimeout(timer))
      .then(
        () => report({}),
        (error) => report({ failure: failureOf(error) }),
      );
  }

  const stateOf = (action: Action) => ({
    busy: progress.running === action,
    disabled: progress.running !== undefined && !progress.slow,
  });

  return { attempt, stateOf, progress };
}

export function AttemptNotice({ slow, failure }: Progress<string>) {
  if (failure) return <Notice alert tone="danger" title={failureText(failure)} />;
  return slow ? <Notice alert tone="neutral" title={t("signIn.slow")} /> : null;
}

import { useRef, useState } from "react";

import { type Failure, failureOf } from "@/data/failure";
import { t } from "@/i18n/translate";
import { store } from "@/store/store";
import { write } from "@/store/sync";
import { showSnack } from "@/ui/snackbar";

import { failureText } from "./failure-text";
import { SIGN_IN_AGAIN } from "./save-failure";

/** The control may be gone or reversed by now, if the write landed, so the way on is offered here. */
function showInSnackbar(failure: Failure, retry: () => void) {
  const text = failureText(failure);
  if (failure.code === "session_ended") showSnack(text, SIGN_IN_AGAIN);
  else if (failure.code === "unreachable" || failure.code === "server_failed")
    showSnack(text, { label: t("common.tryAgain"), onPress: retry });
  else showSnack(text);
}

/** Runs writes from a control: one at a time, then a refresh, with any failure shown. */
export function useWrite(onFailure?: (failure: Failure) => void) {
  const [busy, setBusy] = useState(false);
  // A second tap can arrive before the state above has been drawn.
  const running = useRef(false);

  async function run<Result>(request: () => Promise<Result>, onDone?: (result: Result) => void) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    const { account } = store.getState().synced;
    const fail = onFailure ?? ((failure) => showInSnackbar(failure, () => run(request, onDone)));
    const tell = await store.dispatch(write(request)).then(
      (result) => () => onDone?.(result),
      (error) => () => fail(failureOf(error)),
    );
    running.current = false;
    setBusy(false);
    // Whoever signs in next must not hear of it.
    if (store.getState().synced.account === account) tell();
  }

  return { run, busy };
}

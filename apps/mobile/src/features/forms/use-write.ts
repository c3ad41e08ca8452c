import { useRef, useState } from "react";

import { type Failure, failureOf } from "@/data/failure";
import { useAppDispatch } from "@/store/hooks";
import { write } from "@/store/sync";
import { showSnack } from "@/ui/snackbar";

import { failureText } from "./failure-text";

const showInSnackbar = (failure: Failure) => showSnack(failureText(failure));

/** Runs writes from a control: one at a time, then a refresh, with any failure shown. */
export function useWrite(onFailure = showInSnackbar) {
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);
  // A second tap can arrive before the state above has been drawn.
  const running = useRef(false);

  async function run<Result>(request: () => Promise<Result>, onDone?: (result: Result) => void) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    await dispatch(write(request))
      .finally(() => {
        running.current = false;
        setBusy(false);
      })
      .then(onDone, (error) => onFailure(failureOf(error)));
  }

  return { run, busy };
}

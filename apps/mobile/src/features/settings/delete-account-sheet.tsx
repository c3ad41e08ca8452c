import Trash from "lucide-react-native/icons/trash";
import { useEffect, useEffectEvent, useState } from "react";

import { eraseAccount } from "@/data/account";
import type { Failure } from "@/data/failure";
import { askIfSure } from "@/features/forms/ask-if-sure";
import { SaveFailure } from "@/features/forms/save-failure";
import { useWrite } from "@/features/forms/use-write";
import { goBack } from "@/features/shell/go-back";
import { Sheet } from "@/features/shell/sheet";
import { t } from "@/i18n/translate";
import { useAppDispatch, useAppState, useOffline, usePlan } from "@/store/hooks";
import { signOut } from "@/store/session";
import { Button } from "@/ui/button";
import { Column } from "@/ui/layout";
import { Notice } from "@/ui/notice";

import { TripFates } from "./trip-fates";

export function DeleteAccountSheet() {
  const dispatch = useAppDispatch();
  const { email } = usePlan().profile;
  const offline = useOffline();
  const [failure, setFailure] = useState<Failure | null>(null);
  const { run, busy } = useWrite(setFailure);
  const erase = () => run(() => eraseAccount().then(() => dispatch(signOut())));

  // If the plan turns out to be gone after a failed try, that try got through, at least in part.
  const lapsed = useAppState((state) => state.connection.session === "lapsed");
  const interrupted = lapsed && failure !== null && failure.code !== "session_ended";
  const finish = useEffectEvent(erase);
  useEffect(() => {
    if (interrupted) void finish();
  }, [interrupted]);

  async function confirm() {
    const sure = await askIfSure(
      t("settings.deletion.question"),
      t("settings.deletion.consequence"),
      t("common.delete"),
    );
    if (!sure) return;
    setFailure(null);
    await erase();
  }

  return (
    <Sheet title={t("settings.deletion.title")}>
      <Notice
        tone="danger"
        title={t("settings.deletion.warning")}
        message={t("settings.deletion.erased", { email })}
      />
      <TripFates />
      <SaveFailure failure={failure} />
      <Column gap="sm">
        {!failure && (
          <Button label={t("settings.deletion.keep")} disabled={busy} onPress={goBack} />
        )}
        {/* Last, so that a double tap lands on the question’s Cancel. */}
        <Button
          kind="danger"
          glyph={Trash}
          label={t("settings.deletion.confirm")}
          busy={busy}
          disabled={busy || (offline && !interrupted)}
          onPress={confirm}
        />
      </Column>
    </Sheet>
  );
}

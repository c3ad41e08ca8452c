import { router } from "expo-router";
import WifiOff from "lucide-react-native/icons/wifi-off";

import type { Failure } from "@/data/failure";
import { t } from "@/i18n/translate";
import { useAppState, useOffline } from "@/store/hooks";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";

import { failureText } from "./failure-text";

export const SIGN_IN_AGAIN = {
  label: t("signIn.again"),
  onPress: () => router.push("/sign-in-again"),
};

/** Why a form can't be saved just now, or why its last save failed. */
export function SaveFailure({ failure }: { failure: Failure | null }) {
  const offline = useOffline();
  const lapsed = useAppState((state) => state.connection.session === "lapsed");
  if (lapsed) {
    return (
      <Notice alert tone="caution" title={t("failures.session_ended")}>
        <Button kind="outline" {...SIGN_IN_AGAIN} />
      </Notice>
    );
  }
  return (
    <>
      {failure && failure.code !== "session_ended" && (
        <Notice alert tone="danger" title={failureText(failure)} />
      )}
      {offline && !failure && (
        <Notice alert tone="neutral" glyph={WifiOff} title={t("forms.offline")} />
      )}
    </>
  );
}

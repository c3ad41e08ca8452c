import { useEffect } from "react";

import { goBack } from "@/features/shell/go-back";
import { Sheet } from "@/features/shell/sheet";
import { t } from "@/i18n/translate";
import { useAppState } from "@/store/hooks";
import { Text } from "@/ui/text";

import { SignInSteps } from "./sign-in-steps";

/** Opens over a form whose session has ended, so that nothing typed is lost. */
export function SignInAgainSheet() {
  const email = useAppState((state) => state.synced.account?.email ?? "");
  const live = useAppState((state) => state.connection.session === "live");
  useEffect(() => {
    if (live) goBack();
  }, [live]);
  return (
    <Sheet title={t("signIn.again")}>
      <Text ink="muted">{t("signIn.againWhy", { email })}</Text>
      <SignInSteps knownEmail={email} />
    </Sheet>
  );
}

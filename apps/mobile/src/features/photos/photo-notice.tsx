import WifiOff from "lucide-react-native/icons/wifi-off";
import { Linking } from "react-native";

import { failureText } from "@/features/forms/failure-text";
import { SaveFailure } from "@/features/forms/save-failure";
import { t } from "@/i18n/translate";
import { useAppState, useOffline } from "@/store/hooks";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";

import type { PhotoProblem } from "./use-photo-change";

/** Why the photo did not change, or can't just now, and what to do about it. */
export function PhotoNotice({ problem }: { problem: PhotoProblem | null }) {
  const offline = useOffline();
  const lapsed = useAppState((state) => state.connection.session === "lapsed");
  if (lapsed) return <SaveFailure failure={null} />;
  if (!problem)
    return offline && <Notice alert tone="neutral" glyph={WifiOff} title={t("photos.offline")} />;
  if (typeof problem === "string") {
    return (
      <Notice
        alert
        tone="caution"
        title={t(`photos.${problem}.title`)}
        message={t(`photos.${problem}.message`)}
      >
        {problem === "denied" && (
          <Button
            kind="outline"
            role="link"
            label={t("photos.denied.action")}
            onPress={() => void Linking.openSettings()}
          />
        )}
      </Notice>
    );
  }
  const signedInSince = problem.failure.code === "session_ended";
  return (
    <Notice
      alert
      tone="danger"
      title={t("photos.unfinished")}
      message={signedInSince ? undefined : failureText(problem.failure)}
    >
      <Button
        kind="outline"
        label={t("common.tryAgain")}
        disabled={offline}
        onPress={problem.retry}
      />
    </Notice>
  );
}

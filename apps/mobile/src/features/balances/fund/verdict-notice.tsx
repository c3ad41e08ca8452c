import { router } from "expo-router";
import Hourglass from "lucide-react-native/icons/hourglass";
import Luggage from "lucide-react-native/icons/luggage";
import type { ReactElement } from "react";

import { t } from "@/i18n/translate";
import { useOffline, useOutlook } from "@/store/hooks";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";

import { FixButtons } from "./fix-buttons";
import {
  fixText,
  formatFreeToSpend,
  formatVerdictContext,
  troubleText,
  troubleTone,
} from "./verdict-text";

/** One answer for the whole plan, and the next step. */
export function VerdictNotice({ tryButton }: { tryButton: ReactElement }) {
  const outlook = useOutlook();
  const offline = useOffline();
  const { verdict, fix } = outlook.fund;

  if (verdict.kind === "waiting") {
    return (
      <Notice
        tone="neutral"
        glyph={Hourglass}
        title={t("common.waitingForRates")}
        message={t("fund.verdict.waiting")}
      />
    );
  }

  if (verdict.kind !== "covered") {
    const context = formatVerdictContext(outlook);
    const advice = fix ? fixText(fix, outlook) : t("fund.verdict.fixWaiting");
    return (
      <Notice
        tone={troubleTone(verdict)}
        title={troubleText(verdict, outlook)}
        message={context ? `${context} ${advice}` : advice}
      >
        {fix && <FixButtons fix={fix} />}
        {tryButton}
      </Notice>
    );
  }

  const freeToSpend = formatFreeToSpend(outlook);
  if (outlook.upcoming.length === 0) {
    return (
      <Notice
        tone="neutral"
        glyph={Luggage}
        title={t("fund.verdict.noTrips")}
        message={t("fund.verdict.planOne", { freeToSpend })}
      >
        <Button
          grow
          label={t("fund.verdict.planTrip")}
          disabled={offline}
          onPress={() => router.push("/new-trip")}
        />
        {tryButton}
      </Notice>
    );
  }

  return (
    <Notice tone="good" title={t("fund.verdict.covered")} message={freeToSpend}>
      {tryButton}
    </Notice>
  );
}

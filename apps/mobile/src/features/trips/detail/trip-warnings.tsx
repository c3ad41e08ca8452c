import type { TripOutlook } from "@leeway/core";
import { router } from "expo-router";

import { ownsTrip } from "@/features/sharing/owns-trip";
import { dateText } from "@/i18n/dates";
import { t } from "@/i18n/translate";
import { useOffline, useOutlook } from "@/store/hooks";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";

import { unearnedText } from "../trip-text";
import { gapText } from "../verdict";

const openBalances = (view: "fund" | "leave") =>
  router.dismissTo({ pathname: "/balances", params: { view } });

/** What stands between the user and this trip, each with its next step. */
export function TripWarnings({ figures }: { figures: TripOutlook }) {
  const outlook = useOutlook();
  const offline = useOffline();
  const { trip, funding } = figures;
  const verdict = funding?.verdict;
  const unearned = unearnedText(figures, outlook.leave);
  const budgetOf =
    verdict?.kind === "gap" && verdict.cause.kind === "budget" ? verdict.cause.stay.id : null;
  const seeFix = { label: t("trips.verdict.seeFix"), onPress: () => openBalances("fund") };
  const seeLeave = { label: t("trips.verdict.seeLeave"), onPress: () => openBalances("leave") };

  return (
    <>
      {verdict?.kind === "short" && (
        <Notice
          tone="danger"
          title={
            verdict.backAboveZero
              ? t("trips.verdict.catchesUp", {
                  date: dateText(verdict.backAboveZero, outlook.today),
                })
              : t("trips.verdict.staysShort")
          }
          action={seeFix}
        />
      )}
      {verdict?.kind === "gap" && (
        <Notice tone="caution" title={gapText(verdict, outlook)}>
          {budgetOf !== null && ownsTrip(trip) && (
            <Button
              grow
              kind="outline"
              label={t("trips.verdict.addAsCost")}
              disabled={offline}
              onPress={() =>
                router.navigate({ pathname: "/edit-cost", params: { tripId: trip.id, budgetOf } })
              }
            />
          )}
          <Button grow kind="outline" {...seeFix} />
        </Notice>
      )}
      {unearned ? <Notice tone="caution" title={unearned} action={seeLeave} /> : null}
    </>
  );
}

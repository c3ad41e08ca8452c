import type { FundForecast, Outlook } from "@leeway/core";

import { dateText } from "@/i18n/dates";
import { moneyText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";

import { UNKNOWN_FIGURE } from "../chart/day-reading";
import type { ReadoutProps } from "../chart/readout";
import { troubleTone } from "../fund/verdict-text";

/** The whole plan's verdict, as the figure above the chart. */
export function trialReading({ verdict, trips }: FundForecast, outlook: Outlook): ReadoutProps {
  const label = t("fund.trial.result");
  switch (verdict.kind) {
    case "waiting":
      return { label, figure: UNKNOWN_FIGURE, detail: t("common.waitingForRates") };
    case "covered":
      return {
        label,
        figure: moneyText(verdict.freeToSpend, outlook.currency),
        ink: "good",
        detail: t(trips.length > 0 ? "fund.trial.covered" : "fund.trial.free"),
      };
    default:
      return {
        label,
        figure: moneyText(-verdict.amount, outlook.currency),
        ink: troubleTone(verdict),
        detail: t(`fund.trial.${verdict.kind}`, {
          date: dateText(verdict.date, outlook.today),
          trip: verdict.kind === "dip" ? "" : verdict.trip.title,
        }),
      };
  }
}

import type { FundStep, Outlook } from "@leeway/core";

import { dateText } from "@/i18n/dates";
import { daysText, moneyText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";

import type { ReadoutProps } from "./readout";

export const UNKNOWN_FIGURE = "—";

/** What the chart says of one day, on screen and aloud. */
export function dayReading({ date, balance, free }: FundStep, outlook: Outlook): ReadoutProps {
  const { currency, leave } = outlook;
  const money =
    free === null
      ? t("common.waitingForRates")
      : t("fund.chart.free", { amount: moneyText(free, currency) });
  return {
    label: t("fund.chart.on", { date: dateText(date) }),
    figure: balance === null ? UNKNOWN_FIGURE : moneyText(balance, currency),
    ink: balance !== null && balance < 0 ? "danger" : "text",
    detail: `${money} · ${t("fund.chart.leaveFree", { days: daysText(leave.yearOn(date).free) })}`,
  };
}

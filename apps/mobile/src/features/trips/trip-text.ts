import {
  budgetsByCurrency,
  type CurrencyCode,
  type Day,
  daysBetween,
  type LeaveOutlook,
  type Minor,
  sharesByCurrency,
  type TripOutlook,
  uncostedPart,
} from "@leeway/core";

import { spanText } from "@/i18n/dates";
import { daysText, moneyText, numberText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";

const DAYS_A_MONTH = 365.25 / 12;

/** Joins the details that apply. */
export const dotted = (...parts: (string | false | undefined)[]) =>
  parts.filter(Boolean).join(" · ");

export function countdownText(trip: Pick<TripOutlook, "daysAway" | "start" | "end">) {
  const { daysAway, start, end } = trip;
  if (daysAway <= 0) {
    return t("trips.countdown.ongoing", {
      day: numberText(1 - daysAway),
      length: numberText(daysBetween(start, end) + 1),
    });
  }
  if (daysAway <= 60)
    return t("trips.countdown.days", { count: daysAway, number: numberText(daysAway) });
  const months = Math.round(daysAway / DAYS_A_MONTH);
  return months < 24
    ? t("trips.countdown.months", { number: numberText(months) })
    : t("trips.countdown.years", { number: numberText(Math.round(months / 12)) });
}

/** "10 days of leave". */
export const formatLeaveDays = (count: number) =>
  t("trips.leave", { count, days: daysText(count) });

/** "7–21 Aug · 10 days of leave". */
export const whenText = (figures: TripOutlook, today?: Day) =>
  dotted(spanText(figures, today), formatLeaveDays(figures.leaveDays));

const unconvertedText = (sums: [CurrencyCode, Minor][]) =>
  sums.map(([currency, amount]) => moneyText(amount, currency)).join(" + ");

export const ownShareText = ({ trip, share }: TripOutlook, home: CurrencyCode) =>
  share === null ? unconvertedText(sharesByCurrency(trip)) : moneyText(share, home);

/** The user's share, or the budget while a share of nothing would make the trip look free. */
export function priceText(figures: TripOutlook, home: CurrencyCode) {
  const { trip, share, total, stays } = figures;
  if (share === 0 && uncostedPart(stays) !== 0) {
    const amount =
      total === null ? unconvertedText(budgetsByCurrency(trip)) : moneyText(total, home);
    return t("trips.card.budget", { amount });
  }
  if (trip.costs.length === 0) return t("trips.card.noCosts");
  return t("trips.card.share", { amount: ownShareText(figures, home) });
}

/** "2 days of leave not earned yet", where the trip takes more than there will be. */
export function unearnedText({ trip }: TripOutlook, leave: LeaveOutlook) {
  const line = leave.linesOfTrip(trip.id).find(({ notEarned }) => notEarned);
  return line && t("trips.notEarned", { days: daysText(-line.left) });
}

import type { Dip, Fix, FundForecast, Gap, Outlook, Shortfall } from "@leeway/core";

import { dateText } from "@/i18n/dates";
import { moneyText, numberText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";

type Trouble = Shortfall | Gap | Dip;

export const troubleTone = ({ kind }: Trouble) => (kind === "short" ? "danger" : "caution");

export function troubleText(trouble: Trouble, { currency, today }: Outlook) {
  const amount = moneyText(trouble.amount, currency);
  return trouble.kind === "dip"
    ? t("fund.verdict.dip", { amount, date: dateText(trouble.date, today) })
    : t(`fund.verdict.${trouble.kind}`, { amount, trip: trouble.trip.title });
}

export function fixText(fix: Fix, { currency, today, fund }: Outlook) {
  const by = fix.oneOffBy ?? today;
  const kind = fix.oneOff === 0 ? "monthly" : fix.extraMonthly === 0 ? "oneOff" : "both";
  return t(`fund.fix.${kind}`, {
    oneOff: moneyText(fix.oneOff, currency),
    when: by === today ? t("fund.fix.today") : t("fund.fix.by", { date: dateText(by, today) }),
    extra: moneyText(fix.extraMonthly, currency),
    from: dateText(fund.nextSaving, today),
    outcome: formatFixOutcome(fund),
  });
}

function formatFixOutcome({ verdict, chart }: FundForecast) {
  if (verdict.kind === "dip") return t("fund.fix.aboveZero");
  // The fix covers the full-budget line, so it can be much larger than the shortfall.
  const includesBudgets = chart.steps.some(
    ({ balance, withBudgets }) => (withBudgets ?? 0) < Math.min(balance ?? 0, 0),
  );
  return t(includesBudgets ? "fund.fix.budgetsCovered" : "fund.fix.tripsCovered");
}

/** What the verdict's title omits: the cause of a dip, or the number of other affected trips. */
export function formatVerdictContext({ fund, currency }: Outlook) {
  const { verdict, shortfalls, gaps } = fund;
  if (verdict.kind !== "dip") {
    const count = shortfalls.length + gaps.length - 1;
    return count > 0 ? t("fund.verdict.otherTrips", { count, number: numberText(count) }) : null;
  }

  const { cause } = verdict;
  const amount = moneyText(-(cause?.amount ?? 0), currency);
  switch (cause?.kind) {
    case "share":
      return t("fund.verdict.dipCause", { label: cause.cost.label, amount });
    case "one-off":
      return t("fund.verdict.dipCause", { label: cause.entry.label, amount });
    case "budget":
      return t("fund.verdict.dipBudgetCause", { place: cause.stay.place, amount });
    default:
      return null;
  }
}

/** The amount that is free to spend today, or else the first day on the chart that has any. */
export function formatFreeToSpend({ fund, currency, today }: Outlook) {
  const firstFreeStep = fund.chart.steps.find((step) => step.free);
  if (!firstFreeStep?.free) return t("fund.verdict.nothingFree");
  const amount = moneyText(firstFreeStep.free, currency);
  return firstFreeStep.date === today
    ? t("fund.verdict.free", { amount })
    : t("fund.verdict.freeLater", { amount, date: dateText(firstFreeStep.date, today) });
}

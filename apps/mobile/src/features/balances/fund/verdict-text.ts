import type { Dip, Fix, Gap, Outlook, Shortfall } from "@leeway/core";

import { dateText } from "@/i18n/dates";
import { moneyText } from "@/i18n/numbers";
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
    outcome: t(fund.verdict.kind === "dip" ? "fund.fix.aboveZero" : "fund.fix.tripsCovered"),
  });
}

import type { CurrencyCode, Day, Gap, TripVerdict } from "@leeway/core";
import Hourglass from "lucide-react-native/icons/hourglass";

import { dateText } from "@/i18n/dates";
import { moneyText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useOutlook } from "@/store/hooks";
import { Badge } from "@/ui/notice";

export function VerdictBadge({ verdict }: { verdict: TripVerdict }) {
  const { currency } = useOutlook();
  switch (verdict.kind) {
    case "covered":
      return <Badge tone="good" title={t("trips.verdict.covered")} />;
    case "gap":
      return <Badge tone="caution" title={t("trips.verdict.covered")} />;
    case "short": {
      const amount = moneyText(verdict.amount, currency);
      return <Badge tone="danger" title={t("trips.verdict.short", { amount })} />;
    }
    case "waiting":
      return <Badge tone="neutral" glyph={Hourglass} title={t("common.waitingForRates")} />;
  }
}

/** "£800 gap on 17 Jul, when Hotel is due". */
export function gapText(gap: Gap, { currency, today }: { currency: CurrencyCode; today: Day }) {
  const facts = { amount: moneyText(gap.amount, currency), date: dateText(gap.date, today) };
  return gap.cause.kind === "share"
    ? t("trips.verdict.costGap", { ...facts, label: gap.cause.cost.label })
    : t("trips.verdict.budgetGap", { ...facts, place: gap.cause.stay.place });
}

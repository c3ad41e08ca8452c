import { dateText } from "@/i18n/dates";
import { t } from "@/i18n/translate";
import { useOutlook } from "@/store/hooks";
import { Text } from "@/ui/text";

/** Says so when the plan is converted with old rates. */
export function RatesNote() {
  const { staleRatesFrom, today } = useOutlook();
  if (!staleRatesFrom) return null;
  return (
    <Text variant="caption" ink="muted">
      {t("trips.ratesFrom", { date: dateText(staleRatesFrom, today) })}
    </Text>
  );
}

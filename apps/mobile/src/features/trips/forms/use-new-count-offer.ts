import { type DaySpan, spanOf, type TripOutlook, weekdaysIn } from "@leeway/core";

import { setLeaveDays } from "@/data/leave";
import { useWrite } from "@/features/forms/use-write";
import { daysText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { showSnack } from "@/ui/snackbar";

/** Leave days that the user set stay as they are, so new dates only offer their count. */
export function useNewCountOffer({ trip, start, end }: TripOutlook) {
  const { run } = useWrite();
  return (newStays: readonly DaySpan[]) => {
    const span = spanOf(newStays);
    const count = weekdaysIn(span.start, span.end);
    const kept = trip.leaveDays;
    if (kept === null || count === kept || count === weekdaysIn(start, end)) return;
    showSnack(t("trips.form.newCount", { kept: daysText(kept) }), {
      label: t("trips.form.followDates", { days: daysText(count) }),
      onPress: () => run(() => setLeaveDays(trip.id, null)),
    });
  };
}

import { type Day, type DaySpan, spanOf, statusOn } from "@leeway/core";

import { dateText } from "@/i18n/dates";
import { t } from "@/i18n/translate";
import { ask } from "@/platform/ask";

/** A past trip can't be edited, so a mistyped year must not make one unasked. */
export async function confirmDates(stays: readonly DaySpan[], today: Day) {
  const span = spanOf(stays);
  if (statusOn(span, today) !== "past") return true;
  return ask({
    title: t("trips.past.title"),
    message: t("trips.past.message", { end: dateText(span.end) }),
    choices: [{ label: t("trips.past.confirm"), answer: true }],
  });
}

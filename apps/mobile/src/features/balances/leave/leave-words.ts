import type { DaySpan, LeaveLine } from "@leeway/core";

import { dateText } from "@/i18n/dates";
import { t } from "@/i18n/translate";

/** With no year, since the view's heading has it. */
export const lastDayText = ({ end }: DaySpan) => dateText(end, end);

export const leftAtEndText = (year: DaySpan) => t("leave.leftOn", { date: lastDayText(year) });

export const nameOfLine = (line: LeaveLine) =>
  line.kind === "trip" ? line.trip.title : line.entry.label;

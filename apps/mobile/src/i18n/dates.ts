import { type Day, dayInMonth, type DaySpan, monthNumber } from "@leeway/core";

import { LOCALE } from "./locale";

/** Formats in UTC, so that a day reads the same after the phone changes time zone. */
function writer(options: Intl.DateTimeFormatOptions) {
  let format: Intl.DateTimeFormat | undefined;
  return (day: Day) => {
    format ??= new Intl.DateTimeFormat(LOCALE.tag, {
      ...options,
      calendar: "gregory",
      timeZone: "UTC",
    });
    return format.format(new Date(`${day}T12:00:00Z`));
  };
}

const dayAlone = writer({ day: "numeric" });
const dayAndMonth = writer({ day: "numeric", month: "short" });
const wholeDate = writer({ day: "numeric", month: "short", year: "numeric" });
const monthAlone = writer({ month: "long" });
const monthAndYear = writer({ month: "long", year: "numeric" });

export const shortMonthText = writer({ month: "short" });

const sameYear = (day: Day, other?: Day) => day.slice(0, 4) === other?.slice(0, 4);

/** "7 Aug 2027". Given `today`, it leaves out the current year. */
export const dateText = (day: Day, today?: Day) =>
  sameYear(day, today) ? dayAndMonth(day) : wholeDate(day);

/** "August 2027". Given `today`, it leaves out the current year. */
export const monthText = (day: Day, today?: Day) =>
  sameYear(day, today) ? monthAlone(day) : monthAndYear(day);

/** The name of month 1 to 12. */
export const monthName = (month: number) => monthAlone(dayInMonth(2000 * 12 + month - 1, 1));

/** "7–21 Aug 2027" in the locale's order, since Hermes has no `formatRange`. */
export function spanText({ start, end }: DaySpan, today?: Day) {
  if (start === end) return dateText(start, today);
  if (!sameYear(start, end)) return `${wholeDate(start)} – ${wholeDate(end)}`;

  const last = dateText(end, today);
  const lastDay = new RegExp(`(^|\\D)(${dayAlone(end).replace(".", "\\.")})(\\.?)(?!\\d)`);
  const monthIsAWord = /[^\d\s./-]/.test(last);
  if (monthNumber(start) === monthNumber(end) && monthIsAWord && lastDay.test(last)) {
    return last.replace(
      lastDay,
      (_, before, day, dot) => `${before}${dayAlone(start)}${dot}–${day}${dot}`,
    );
  }
  return last.startsWith(end.slice(0, 4))
    ? `${dateText(start, today)} – ${dayAndMonth(end)}`
    : `${dayAndMonth(start)} – ${last}`;
}

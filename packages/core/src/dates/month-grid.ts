import { getDay } from "date-fns/getDay";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { dateOf, dayInMonth } from "./day";

/** Where each day of a `monthNumber` stands on a wall calendar. Weekday 0 is Sunday. */
export function gridOfMonth(month: number, firstWeekday: number) {
  const first = dateOf(dayInMonth(month, 1));
  const blanks = (getDay(first) - firstWeekday + 7) % 7;
  return Array.from({ length: getDaysInMonth(first) }, (_, index) => ({
    day: dayInMonth(month, index + 1),
    column: (blanks + index) % 7,
    row: Math.floor((blanks + index) / 7),
  }));
}

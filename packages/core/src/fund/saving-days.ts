import { dayInMonth, dayOfMonth, monthNumber, type Day } from "../dates/day";

/** The month of the last saving day on or before `day`. */
const lastSavingMonth = (day: Day, savingDay: number) =>
  monthNumber(day) - (dayOfMonth(day) < savingDay ? 1 : 0);

/** The first saving day after `after`, or the `nth`. */
export const nextSavingDay = (after: Day, savingDay: number, nth = 1): Day =>
  dayInMonth(lastSavingMonth(after, savingDay) + nth, savingDay);

/** Counts those after `after`, up to and including `until`. */
export const countSavingDays = (after: Day, until: Day, savingDay: number) =>
  Math.max(0, lastSavingMonth(until, savingDay) - lastSavingMonth(after, savingDay));

export const savingDaysIn = (after: Day, until: Day, savingDay: number) =>
  Array.from({ length: countSavingDays(after, until, savingDay) }, (_, index) =>
    nextSavingDay(after, savingDay, index + 1),
  );

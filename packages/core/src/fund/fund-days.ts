import { dayNumber, type Day } from "../dates/day";
import { plus, type Converted } from "../money/exchange";
import type { Movement } from "./movements";

/** What a forecast needs to know of one day's movements. */
export interface FundDay {
  date: Day;
  /** From today. */
  daysAway: number;
  isSavingDay: boolean;
  /** The sum of the day's shares and one-offs. */
  entered: Converted;
  /** The sum of the day's budget remainders. */
  budgeted: Converted;
}

export const quietDay = (date: Day, daysAway: number): FundDay => ({
  date,
  daysAway,
  isSavingDay: false,
  entered: 0,
  budgeted: 0,
});

/** Sums movements by day. Each day is filed under its distance from today, which saves a sort. */
export function fundCalendar(today: Day) {
  const first = dayNumber(today);
  const byDaysAway = [quietDay(today, 0)];
  const byDate = new Map<Day, FundDay>();

  /** What is overdue counts as due today. */
  function open(date: Day) {
    const daysAway = Math.max(0, dayNumber(date) - first);
    const day = (byDaysAway[daysAway] ??= quietDay(date, daysAway));
    byDate.set(date, day);
    return day;
  }

  function add(kind: Movement["kind"], date: Day, amount: Converted) {
    const day = byDate.get(date) ?? open(date);
    if (kind === "saving") day.isSavingDay = true;
    else if (kind === "budget") day.budgeted = plus(day.budgeted, amount);
    else day.entered = plus(day.entered, amount);
    return day;
  }

  return {
    open,
    add,
    lastDate: () => byDaysAway.at(-1)!.date,
    inOrder: () => Object.values(byDaysAway),
  };
}

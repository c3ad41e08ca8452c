import { dayInMonth, monthNumber, shiftDays, type Day, type DaySpan } from "../dates/day";
import { LIMITS } from "../limits";
import type { Leave } from "../plan";

/** Sweeps the binary dust off a sum of days, so that 0.1 and 0.2 make 0.3. Never gives -0. */
export const exactDays = (days: number) => Math.round(days * 1e6) / 1e6 + 0;

/** Completed months of the leave year, 0 to 11. */
const monthsElapsed = (day: Day, yearStartMonth: number) =>
  (monthNumber(day) - (yearStartMonth - 1)) % 12;

/** The month number with which the leave year of `day` opens. */
export const openingMonth = (day: Day, yearStartMonth: number) =>
  monthNumber(day) - monthsElapsed(day, yearStartMonth);

/** The first day of the leave year that `day` is in, or of one some years from it. */
export const leaveYearStart = (day: Day, yearStartMonth: number, yearsOn = 0): Day =>
  dayInMonth(openingMonth(day, yearStartMonth) + yearsOn * 12, 1);

export const leaveYearSpan = (day: Day, yearStartMonth: number): DaySpan => ({
  start: leaveYearStart(day, yearStartMonth),
  end: shiftDays(leaveYearStart(day, yearStartMonth, 1), -1),
});

/** How much of its year's allowance has been earned by `day`. */
export const earnedBy = (day: Day, { annualDays, earnedPerMonth, yearStartMonth }: Leave) =>
  earnedPerMonth === 0 ? annualDays : earnedPerMonth * monthsElapsed(day, yearStartMonth);

export interface Accrual {
  date: Day;
  days: number;
}

/** The next monthly step, or the next year's allowance where it comes all at once. */
export function accrualAfter(today: Day, leave: Leave): Accrual | null {
  const newYear = leaveYearStart(today, leave.yearStartMonth, 1);
  if (leave.earnedPerMonth === 0) {
    return leave.annualDays > 0 ? { date: newYear, days: leave.annualDays } : null;
  }
  // A year opens with no month completed, so its first day earns nothing.
  const nextMonth = monthNumber(today) + 1;
  const month = nextMonth === monthNumber(newYear) ? nextMonth + 1 : nextMonth;
  return { date: dayInMonth(month, 1), days: leave.earnedPerMonth };
}

/** A twelfth of the annual days, as nearly as the form can hold it. */
export const monthlyRateFor = (annualDays: number) =>
  Math.min(LIMITS.earnedPerMonth, Number((annualDays / 12).toFixed(LIMITS.dayDecimals)));

/** Null unless twelve months at this rate miss the annual days by half a day or more. */
export function accrualMismatch(annualDays: number, earnedPerMonth: number) {
  const twelveMonths = exactDays(earnedPerMonth * 12);
  if (earnedPerMonth === 0 || Math.abs(exactDays(twelveMonths - annualDays)) < 0.5) return null;
  return { twelveMonths, matchingRate: monthlyRateFor(annualDays) };
}

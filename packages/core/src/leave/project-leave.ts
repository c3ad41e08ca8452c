import { dayInMonth, type Day } from "../dates/day";
import { groupedBy } from "../group-by";
import type { Leave } from "../plan";
import { memoizeByKey } from "../memoize";
import { accrualAfter, earnedBy, exactDays, leaveYearSpan, openingMonth } from "./accrual";
import type { Accrual } from "./accrual";
import { leaveUses, type DatedTrip } from "./leave-uses";
import { sumOfDays, tallyLeaveYear, type LeaveLine, type LeaveYear } from "./leave-year";

export interface LeaveOutlook {
  availableToday: number;
  nextAccrual: Accrual | null;
  thisYear: LeaveYear;
  /** The leave year that a day is in. */
  yearOn(day: Day): LeaveYear;
  /** This leave year for 0, the next for 1. */
  yearAhead(years: number): LeaveYear;
  /** A trip's line in each leave year that it takes from, in order. */
  linesOfTrip(tripId: string): LeaveLine[];
}

export function projectLeave(leave: Leave, trips: readonly DatedTrip[], today: Day): LeaveOutlook {
  const openingOf = (day: Day) => openingMonth(day, leave.yearStartMonth);
  const usesByYear = groupedBy(leaveUses(leave, trips), (use) => openingOf(use.date));
  const firstYear = openingOf(leave.carriedInto);

  function carriedInto(opening: number): number {
    if (opening > firstYear) return yearFrom(opening - 12).carriedOut;
    return opening === firstYear ? leave.carriedOver : 0;
  }

  const yearFrom = memoizeByKey((opening: number) => {
    const span = leaveYearSpan(dayInMonth(opening, 1), leave.yearStartMonth);
    return tallyLeaveYear(span, usesByYear.get(opening) ?? [], carriedInto(opening), leave, today);
  });
  const yearOn = (day: Day) => yearFrom(openingOf(day));

  const thisYear = yearOn(today);
  const soFar = sumOfDays(thisYear.lines, (use) => use.date <= today);
  const lines: LeaveLine[] = [];
  for (const opening of usesByYear.keys()) lines.push(...yearFrom(opening).lines);
  const linesById = groupedBy(lines, (line) => line.id);
  return {
    availableToday: exactDays(thisYear.carriedIn + earnedBy(today, leave) + soFar),
    nextAccrual: accrualAfter(today, leave),
    thisYear,
    yearOn,
    yearAhead: (years) => yearFrom(openingOf(today) + years * 12),
    linesOfTrip: (tripId) => linesById.get(tripId) ?? [],
  };
}

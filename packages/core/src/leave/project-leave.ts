import type { Day } from "../dates/day";
import { groupedBy } from "../group-by";
import type { Leave } from "../plan";
import { accrualAfter, earnedBy, exactDays, leaveYearSpan, leaveYearStart } from "./accrual";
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
  const startOf = (day: Day, yearsOn = 0) => leaveYearStart(day, leave.yearStartMonth, yearsOn);
  const usesByYear = groupedBy(leaveUses(leave, trips), (use) => startOf(use.date));
  const firstYear = startOf(leave.carriedInto);
  const years = new Map<Day, LeaveYear>();

  function carriedInto(start: Day) {
    if (start > firstYear) return yearOn(startOf(start, -1)).carriedOut;
    return start === firstYear ? leave.carriedOver : 0;
  }

  function yearOn(day: Day): LeaveYear {
    const start = startOf(day);
    let year = years.get(start);
    if (!year) {
      const span = leaveYearSpan(start, leave.yearStartMonth);
      year = tallyLeaveYear(span, usesByYear.get(start) ?? [], carriedInto(start), leave, today);
      years.set(start, year);
    }
    return year;
  }

  const thisYear = yearOn(today);
  const soFar = sumOfDays(thisYear.lines, (use) => use.date <= today);
  const lines = [...usesByYear.keys()].flatMap((start) => yearOn(start).lines);
  const linesById = groupedBy(lines, (line) => line.id);
  return {
    availableToday: exactDays(thisYear.carriedIn + earnedBy(today, leave) + soFar),
    nextAccrual: accrualAfter(today, leave),
    thisYear,
    yearOn,
    yearAhead: (count) => yearOn(startOf(today, count)),
    linesOfTrip: (tripId) => linesById.get(tripId) ?? [],
  };
}

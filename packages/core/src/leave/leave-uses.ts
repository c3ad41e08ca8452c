import { compareDays, shiftDays, weekdaysIn, type Day, type DaySpan } from "../dates/day";
import type { Leave, LeaveEntry, Trip } from "../plan";
import { exactDays, leaveYearStart, openingMonth } from "./accrual";

export interface DatedTrip extends DaySpan {
  trip: Trip;
  leaveDays: number;
}

interface Use {
  /** Unique within a leave year. */
  id: string;
  date: Day;
  /** Negative is taken, positive is gained. */
  days: number;
}

/** The part of a trip that lies in one leave year, from `date` to `end`. */
export interface TripLeave extends Use {
  kind: "trip";
  trip: Trip;
  end: Day;
}

export interface OtherLeave extends Use {
  kind: "other";
  entry: LeaveEntry;
}

export type LeaveUse = TripLeave | OtherLeave;

const part = (trip: Trip, date: Day, end: Day, taken: number): TripLeave => ({
  kind: "trip",
  id: trip.id,
  date,
  days: exactDays(-taken),
  trip,
  end,
});

/** Shares the days between leave years by weekdays, rounding the earlier part to a half day. */
function tripParts(
  { trip, start, end, leaveDays: days }: DatedTrip,
  startMonth: number,
): TripLeave[] {
  const crosses = openingMonth(start, startMonth) !== openingMonth(end, startMonth);
  const newYear = crosses && leaveYearStart(start, startMonth, 1);
  if (!newYear || weekdaysIn(newYear, end) === 0) return [part(trip, start, end, days)];

  const yearEnd = shiftDays(newYear, -1);
  const halves = exactDays((2 * days * weekdaysIn(start, yearEnd)) / weekdaysIn(start, end));
  const earlier = Math.min(days, Math.round(halves) / 2);
  const later = tripParts({ trip, start: newYear, end, leaveDays: days - earlier }, startMonth);
  return [part(trip, start, yearEnd, earlier), ...later];
}

/** In date order. On one day, leave gained comes first and trips come last. */
export function leaveUses(leave: Leave, trips: readonly DatedTrip[]): LeaveUse[] {
  const other = leave.entries
    .map((entry): LeaveUse => {
      const { id, date, days } = entry;
      return { kind: "other", id, date, days, entry };
    })
    .sort((a, b) => Math.sign(b.days) - Math.sign(a.days));
  const parts = trips.map((trip) => tripParts(trip, leave.yearStartMonth));
  return other.concat(...parts).sort((a, b) => compareDays(a.date, b.date));
}

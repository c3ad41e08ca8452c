import type { Day, DaySpan } from "../dates/day";
import type { Leave } from "../plan";
import { earnedBy, exactDays } from "./accrual";
import type { LeaveUse } from "./leave-uses";

export type LeaveLine = LeaveUse & {
  /** The leave available after it. For a trip, that counts any other that starts the same day. */
  left: number;
  /** It is still to come, and takes more than will have been earned by then. */
  notEarned: boolean;
};

export interface LeaveYear extends DaySpan {
  lines: LeaveLine[];
  allowance: number;
  carriedIn: number;
  /** What the year's trips take, zero or more. */
  tripDays: number;
  /** The sum of other leave. Negative is taken. */
  otherDays: number;
  /** `allowance + carriedIn - tripDays + otherDays`. */
  leftAtEnd: number;
  /** Trips and other leave up to today. */
  taken: number;
  /** Trips and other leave after today. */
  booked: number;
  /** `leftAtEnd`, where that is above zero. */
  free: number;
  /** How far `leftAtEnd` is below zero. */
  overbooked: number;
  /** A deficit carries in full. */
  carriedOut: number;
  /** Free days over the carry-over limit. */
  lost: number;
  notEarned: LeaveLine[];
}

export const sumOfDays = (uses: readonly LeaveUse[], counts: (use: LeaveUse) => boolean) =>
  exactDays(uses.reduce((sum, use) => (counts(use) ? sum + use.days : sum), 0));

function leaveLines(uses: readonly LeaveUse[], carriedIn: number, leave: Leave, today: Day) {
  const byEndOfDay = new Map<Day, number>();
  let running = carriedIn;
  for (const use of uses) byEndOfDay.set(use.date, (running += use.days));

  running = carriedIn;
  return uses.map((use): LeaveLine => {
    const { kind, id, date, days } = use;
    running += days;
    const held = kind === "trip" ? byEndOfDay.get(date)! : running;
    const left = exactDays(held + earnedBy(date, leave));
    const notEarned = left < 0 && days < 0 && date > today;
    return kind === "trip"
      ? { kind, id, date, days, left, notEarned, trip: use.trip, end: use.end }
      : { kind, id, date, days, left, notEarned, entry: use.entry };
  });
}

export function tallyLeaveYear(
  { start, end }: DaySpan,
  uses: readonly LeaveUse[],
  carriedIn: number,
  leave: Leave,
  today: Day,
): LeaveYear {
  const takenBy = (counts: (use: LeaveUse) => boolean) =>
    Math.abs(sumOfDays(uses, (use) => use.days < 0 && counts(use)));

  const lines = leaveLines(uses, carriedIn, leave, today);
  const tripDays = takenBy((use) => use.kind === "trip");
  const otherDays = sumOfDays(uses, (use) => use.kind === "other");
  const leftAtEnd = exactDays(leave.annualDays + carriedIn - tripDays + otherDays);
  const carriedOut = Math.min(leftAtEnd, leave.carryLimit ?? Infinity);
  return {
    start,
    end,
    lines,
    allowance: leave.annualDays,
    carriedIn,
    tripDays,
    otherDays,
    leftAtEnd,
    taken: takenBy((use) => use.date <= today),
    booked: takenBy((use) => use.date > today),
    free: Math.max(0, leftAtEnd),
    overbooked: Math.max(0, -leftAtEnd),
    carriedOut,
    lost: exactDays(leftAtEnd - carriedOut),
    notEarned: lines.filter((line) => line.notEarned),
  };
}

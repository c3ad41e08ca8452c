// Leave counted one day at a time, in whole thousandths, sharing no code with the engine.
import type { Day, Plan, Trip } from "../src";
import { everyDay, summed } from "./day-by-day";

const thousandths = (days: number) => Math.round(days * 1000);
const weekdays = (days: Day[]) => days.filter((day) => new Date(day).getUTCDay() % 6 !== 0).length;

export function leaveDayByDay({ leave, trips }: Plan, last: Day) {
  const opensYear = (day: Day) =>
    day.endsWith(`${String(leave.yearStartMonth).padStart(2, "0")}-01`);

  function takenBy(trip: Trip) {
    const days = everyDay(trip.stays[0]!.start, trip.stays.at(-1)!.end);
    const all = thousandths(trip.leaveDays ?? weekdays(days));
    const turn = days.findIndex(opensYear);
    if (turn <= 0 || weekdays(days.slice(turn)) === 0) return [{ day: days[0], taken: all }];
    const halves = Math.round((all * weekdays(days.slice(0, turn))) / (weekdays(days) * 500));
    const earlier = Math.min(all, halves * 500);
    return [
      { day: days[0], taken: earlier },
      { day: days[turn], taken: all - earlier },
    ];
  }

  const uses = trips
    .flatMap(takenBy)
    .concat(leave.entries.map(({ date, days }) => ({ day: date, taken: -thousandths(days) })));
  const allowance = thousandths(leave.annualDays);
  const byDay = new Map<Day, { available: number; ofWholeYear: number }>();
  let held = thousandths(leave.carriedOver);
  let months = -1;

  for (const day of everyDay(leave.carriedInto, last)) {
    if (day.endsWith("-01")) months += 1;
    if (months === 12) {
      held = Math.min(held + allowance, thousandths(leave.carryLimit ?? Infinity));
      months = 0;
    }
    held -= summed(uses.filter((use) => use.day === day).map((use) => use.taken));
    const earned = leave.earnedPerMonth ? thousandths(leave.earnedPerMonth) * months : allowance;
    byDay.set(day, { available: (held + earned) / 1000, ofWholeYear: (held + allowance) / 1000 });
  }
  return byDay;
}

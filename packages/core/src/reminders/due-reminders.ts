import { compareDays, dateOf, shiftDays, type Day } from "../dates/day";
import { groupedBy } from "../group-by";
import type { Cost, Trip } from "../plan";
import type { Outlook } from "../project-plan";
import { outstandingOf, ownShareOf } from "../trips/cost-figures";

const DAYS_AHEAD = 3;
const HOUR = 9;

/** One for a trip's day rather than for each cost, since most costs fall due as the trip starts. */
export interface DueReminder {
  kind: "due";
  id: string;
  trip: Trip;
  due: Day;
  costs: Cost[];
}

function isUnpaid(trip: Trip, cost: Cost) {
  const share = ownShareOf(trip, cost);
  return share !== undefined && outstandingOf(share) > 0;
}

/** The user's unpaid shares that are not yet overdue, nearest first. */
export function dueReminders({ trips, today }: Outlook) {
  return trips
    .flatMap(({ trip }) => {
      const unpaid = trip.costs.filter((cost) => cost.due >= today && isUnpaid(trip, cost));
      return Array.from(
        groupedBy(unpaid, (cost) => cost.due),
        ([due, costs]): DueReminder => ({
          kind: "due",
          id: `due/${trip.id}/${due}`,
          trip,
          due,
          costs,
        }),
      );
    })
    .sort((a, b) => compareDays(a.due, b.due));
}

/** In milliseconds since 1970, by the time zone that the device is in now. */
export const ringingTime = (due: Day) => dateOf(shiftDays(due, -DAYS_AHEAD)).setHours(HOUR);

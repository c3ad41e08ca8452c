import { daysBetween, laterOf, monthNumber, type Day, type DaySpan } from "../dates/day";
import type { Friend, FriendTrip, Plan } from "../plan";
import { spanOf } from "./trip-dates";

export interface FriendOuting extends DaySpan {
  trip: FriendTrip;
  daysAway: number;
  /** In the order they are visited, each once. */
  places: string[];
  going: Friend[];
  /** On a month's first trip, a day of that month. A trip under way belongs to this month. */
  opensMonth: Day | null;
}

/** Friends' trips by start date. A stored plan may still hold some that have ended. */
export function friendOutings(plan: Pick<Plan, "friends" | "friendTrips">, today: Day) {
  const dated = plan.friendTrips
    .map((trip) => ({ trip, ...spanOf(trip.stays) }))
    .filter(({ end }) => end >= today);
  const months = dated.map(({ start }) => monthNumber(laterOf(start, today)));
  return dated.map(({ trip, start, end }, index): FriendOuting => ({
    trip,
    start,
    end,
    daysAway: daysBetween(today, start),
    places: [...new Set(trip.stays.map(({ place }) => place))],
    going: plan.friends.filter(({ id }) => trip.friendIds.includes(id)),
    opensMonth: months[index] === months[index - 1] ? null : laterOf(start, today),
  }));
}

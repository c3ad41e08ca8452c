import { daysBetween, weekdaysIn, type Day, type DaySpan } from "../dates/day";
import { plus, type Converted, type Exchange } from "../money/exchange";
import type { Trip } from "../plan";
import { stayFigures, type StayFigures } from "./stay-figures";
import { tallyCosts, type OnOwed } from "./tally-costs";
import { spanOf, statusOn, type TripPhase } from "./trip-dates";

/** What can be said of a trip without looking at the fund or at other trips. */
export interface TripFigures extends DaySpan {
  trip: Trip;
  status: TripPhase;
  /** From today to the start. Zero or less once the trip has begun. */
  daysAway: number;
  leaveDays: number;
  total: Converted;
  /** The sum of the user's shares, paid or not. */
  share: Converted;
  stays: StayFigures[];
}

export function tripFigures(
  trip: Trip,
  today: Day,
  exchange: Exchange,
  onOwed: OnOwed,
): TripFigures {
  const { linked, unlinked, share } = tallyCosts(trip, exchange, onOwed);
  const stays = trip.stays.map((stay, at) => stayFigures(trip, stay, linked[at]!, exchange));
  const total = stays.reduce((sum, stay) => plus(sum, stay.total), unlinked.sum);

  const { start, end } = spanOf(trip.stays);
  const status = statusOn({ start, end }, today);
  const daysAway = daysBetween(today, start);
  const leaveDays = trip.leaveDays ?? weekdaysIn(start, end);
  return { trip, start, end, status, daysAway, leaveDays, total, share, stays };
}

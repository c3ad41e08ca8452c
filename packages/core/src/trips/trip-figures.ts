import { daysBetween, type Day, type DaySpan } from "../dates/day";
import { plus, type Converted, type Exchange } from "../money/exchange";
import type { Trip } from "../plan";
import { stayFigures, type StayFigures } from "./stay-figures";
import { tallyCosts } from "./tally-costs";
import { spanOf, statusOn, type TripPhase } from "./trip-dates";

/** What can be said of a trip without looking at the fund or at other trips. */
export interface TripFigures extends DaySpan {
  trip: Trip;
  status: TripPhase;
  /** From today to the start. Zero or less once the trip has begun. */
  daysAway: number;
  total: Converted;
  /** The sum of the user's shares, paid or not. */
  share: Converted;
  /** For each of the trip's costs in turn, what the user has still to pay, if anything. */
  owed: (Converted | undefined)[];
  stays: StayFigures[];
}

export function tripFigures(trip: Trip, today: Day, exchange: Exchange): TripFigures {
  const { linked, unlinked, share, owed } = tallyCosts(trip, exchange);
  const stays = trip.stays.map((stay, at) => stayFigures(trip, stay, linked[at]!, exchange));
  const total = stays.reduce((sum, stay) => plus(sum, stay.total), unlinked.sum);

  const { start, end } = spanOf(trip.stays);
  const status = statusOn({ start, end }, today);
  const daysAway = daysBetween(today, start);
  return { trip, start, end, status, daysAway, total, share, owed, stays };
}

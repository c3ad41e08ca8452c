import { groupedBy } from "../group-by";
import { exactDays } from "../leave/accrual";
import { plus, type Converted } from "../money/exchange";
import type { TripOutlook } from "../project-plan";

export interface TripYear {
  year: string;
  trips: TripOutlook[];
  share: Converted;
  leaveDays: number;
}

/** Keeps the trips' order. Each counts whole in the calendar year that it starts in. */
export const tripYears = (trips: readonly TripOutlook[]): TripYear[] =>
  [...groupedBy(trips, ({ start }) => start.slice(0, 4))].map(([year, own]) => ({
    year,
    trips: own,
    share: own.reduce<Converted>((sum, { share }) => plus(sum, share), 0),
    leaveDays: exactDays(own.reduce((sum, { leaveDays }) => sum + leaveDays, 0)),
  }));

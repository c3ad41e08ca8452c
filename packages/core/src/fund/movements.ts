import { laterOf, type Day } from "../dates/day";
import type { Minor } from "../money/currency";
import { less, type Converted, type Exchange } from "../money/exchange";
import type { Cost, Fund, FundEntry, Stay, Trip } from "../plan";
import { outstandingOf, ownShareOf } from "../trips/cost-figures";
import type { StayFigures } from "../trips/stay-figures";
import type { TripFigures } from "../trips/trip-figures";
import { hasHappened } from "./fund-today";
import { savingDaysIn } from "./saving-days";

interface Dated {
  /** Unique in the ledger, and steady from one projection to the next. */
  id: string;
  /** Never before today: what is overdue counts as due today. */
  date: Day;
  /** Negative takes money out. */
  amount: Converted;
}

export interface SavingMovement extends Dated {
  kind: "saving";
}

export interface OneOffMovement extends Dated {
  kind: "one-off";
  entry: FundEntry;
}

export interface ShareMovement extends Dated {
  kind: "share";
  trip: Trip;
  cost: Cost;
  /** In the cost's currency. */
  outstanding: Minor;
  overdue: boolean;
}

/** The user's part of the rest of a stay's budget. Only the full-budget line takes it out. */
export interface BudgetMovement extends Dated {
  kind: "budget";
  trip: Trip;
  stay: Stay;
  /** Everyone's rest in the stay's currency: the cost that would use the budget up. */
  rest: Minor | null;
}

export type TripMovement = ShareMovement | BudgetMovement;
export type Movement = SavingMovement | OneOffMovement | TripMovement;

/** What turns a trip's costs and budgets into movements. */
export interface Viewpoint extends Pick<Exchange, "toHome">, Pick<Fund, "openingDate"> {
  today: Day;
}

/** A balance from the stay's last day on already shows what was really spent there. */
export const budgetCounts = ({ stay, ownRest }: StayFigures, openingDate: Day) =>
  ownRest !== 0 && openingDate < stay.end;

/** What a trip still takes from the fund, in all or on one day: unpaid shares, then budgets. */
export function tripMovements(
  { trip, stays }: TripFigures,
  { today, openingDate, toHome }: Viewpoint,
  on?: Day,
) {
  const movements: TripMovement[] = [];
  for (const cost of trip.costs) {
    if (on && (on === today ? cost.due > today : cost.due !== on)) continue;
    const share = ownShareOf(trip, cost);
    const outstanding = share ? outstandingOf(share) : 0;
    if (outstanding === 0) continue;
    const overdue = cost.due < today;
    const date = overdue ? today : cost.due;
    const amount = toHome(-outstanding, cost.currency);
    movements.push({ kind: "share", id: cost.id, date, amount, trip, cost, outstanding, overdue });
  }
  for (const { stay, rest, ownRest } of stays.filter((it) => budgetCounts(it, openingDate))) {
    const date = laterOf(stay.start, today);
    if (on && on !== date) continue;
    const amount = less(0, ownRest);
    movements.push({ kind: "budget", id: stay.id, date, amount, trip, stay, rest });
  }
  return movements;
}

export const oneOffMovements = ({ entries }: Fund, today: Day) =>
  entries
    .filter((entry) => !hasHappened(entry, today))
    .map((entry): Movement => {
      const { id, date, amount } = entry;
      return { kind: "one-off", id, date, amount, entry };
    });

export const savingMovements = (fund: Fund, today: Day, until: Day) =>
  savingDaysIn(laterOf(today, fund.savingAfter), until, fund.savingDay).map((date): Movement => ({
    kind: "saving",
    id: date,
    date,
    amount: fund.monthlySaving,
  }));

/** Whichever takes the most money out, the first of equals. */
export function largestOutgoing<Kind extends Movement>(movements: readonly Kind[]) {
  let largest: Kind | null = null;
  for (const movement of movements) {
    if ((movement.amount ?? 0) < (largest?.amount ?? 0)) largest = movement;
  }
  return largest;
}

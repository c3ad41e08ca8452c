import { compareDays, laterOf, type Day } from "../dates/day";
import type { Minor } from "../money/currency";
import { less, type Converted } from "../money/exchange";
import type { Cost, Fund, FundEntry, Stay, Trip } from "../plan";
import type { TripFigures } from "../trips/trip-figures";
import { hasHappened } from "./fund-today";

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

/** All else that is still to move, in the order that it takes within a day: in, then out. */
export function plannedMovements(fund: Fund, trips: readonly TripFigures[], today: Day) {
  const moneyIn: Movement[] = [];
  const overdue: ShareMovement[] = [];
  const moneyOut: Movement[] = [];
  const budgets: Movement[] = [];

  for (const { trip, unpaid, stays } of trips) {
    for (const { cost, outstanding, atHome } of unpaid) {
      const isOverdue = cost.due < today;
      (isOverdue ? overdue : moneyOut).push({
        kind: "share",
        id: cost.id,
        date: isOverdue ? today : cost.due,
        amount: less(0, atHome),
        trip,
        cost,
        outstanding,
        overdue: isOverdue,
      });
    }
    for (const { stay, rest, ownRest } of stays) {
      // A balance from the stay's last day on already shows what was really spent there.
      if (ownRest === 0 || fund.openingDate >= stay.end) continue;
      const date = laterOf(stay.start, today);
      const amount = less(0, ownRest);
      budgets.push({ kind: "budget", id: stay.id, date, amount, trip, stay, rest });
    }
  }

  for (const entry of fund.entries) {
    if (hasHappened(entry, today)) continue;
    const { id, date, amount } = entry;
    (amount > 0 ? moneyIn : moneyOut).push({ kind: "one-off", id, date, amount, entry });
  }

  overdue.sort((a, b) => compareDays(a.cost.due, b.cost.due));
  return moneyIn.concat(overdue, moneyOut, budgets);
}

/** Whichever takes more money out, the first of equals. */
export const largerOutgoing = <Kind extends Movement>(first: Kind | null, second: Kind) =>
  first && (first.amount ?? 0) <= (second.amount ?? 0) ? first : second;

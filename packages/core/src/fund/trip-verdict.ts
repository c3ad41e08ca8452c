import type { Day } from "../dates/day";
import type { Minor } from "../money/currency";
import type { Converted } from "../money/exchange";
import type { Trip } from "../plan";
import type { FundLines, FundStep } from "./lines";
import type { TripMovement } from "./movements";
import type { Draw, TripDraws } from "./schedule";

/** The projection is below zero on the day that the trip is judged. */
export interface Shortfall {
  kind: "short";
  trip: Trip;
  /** Above zero. It includes earlier shortfalls, so never sum them. */
  amount: Minor;
  date: Day;
  /** Null if the fund never gets there, or a missing rate hides when. */
  backAboveZero: Day | null;
}

/** The worst of the days on which the trip takes money with the full-budget line below zero. */
export interface Gap {
  kind: "gap";
  trip: Trip;
  /** Above zero. */
  amount: Minor;
  date: Day;
  cause: TripMovement;
}

export type TripVerdict = { kind: "covered" } | Gap | Shortfall | { kind: "waiting" };

export interface TripFunding {
  trip: Trip;
  /** The start date, or today once the trip has begun. */
  judgedOn: Day;
  /** The projection on that day. */
  balance: Converted;
  verdict: TripVerdict;
}

function tripVerdict(trip: Trip, judged: FundStep, draws: Draw[], lines: FundLines): TripVerdict {
  if (judged.balance === null) return { kind: "waiting" };
  if (judged.balance < 0) {
    const { date, backAboveZero } = judged;
    return { kind: "short", trip, amount: -judged.balance, date, backAboveZero };
  }

  let verdict: TripVerdict = { kind: "covered" };
  let lowest = 0;
  for (const { date, largest, largestBudget } of draws) {
    const { balance, withBudgets } = lines.on(date);
    if (balance === null || withBudgets === null) return { kind: "waiting" };
    if (withBudgets >= lowest) continue;
    lowest = withBudgets;
    // Where the costs alone fit, it is the budget that opens the gap, however small it is.
    const cause = balance >= 0 && largestBudget ? largestBudget : largest;
    verdict = { kind: "gap", trip, amount: -lowest, date, cause };
  }
  return verdict;
}

export function judgeTrip({ trip, judgedOn, draws }: TripDraws, lines: FundLines): TripFunding {
  const judged = lines.on(judgedOn);
  const verdict = tripVerdict(trip, judged, draws, lines);
  return { trip, judgedOn, balance: judged.balance, verdict };
}

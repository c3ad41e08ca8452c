import type { Day } from "../dates/day";
import type { Minor } from "../money/currency";
import type { Converted } from "../money/exchange";
import type { Trip } from "../plan";
import type { FundLines, FundStep } from "./lines";
import { largerOutgoing, type TripMovement } from "./movements";
import type { TripDraws } from "./schedule";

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

/** Where the costs alone fit, it is a budget that opens the gap, however small it is. */
function causeOfGap({ date, balance }: FundStep, draws: readonly TripMovement[]) {
  const thatDay = draws.filter((draw) => draw.date === date);
  const budgets = thatDay.filter((draw) => draw.kind === "budget");
  const costsFit = balance !== null && balance >= 0;
  return (costsFit && budgets.length > 0 ? budgets : thatDay).reduce(largerOutgoing);
}

function tripVerdict(
  trip: Trip,
  judged: FundStep,
  draws: TripMovement[],
  lines: FundLines,
): TripVerdict {
  if (judged.balance === null) return { kind: "waiting" };
  if (judged.balance < 0) {
    const { date, backAboveZero } = judged;
    return { kind: "short", trip, amount: -judged.balance, date, backAboveZero };
  }

  let worst = judged;
  let lowest = 0;
  for (const { date } of draws) {
    const step = lines.on(date);
    if (step.withBudgets === null) return { kind: "waiting" };
    if (step.withBudgets < lowest || (step.withBudgets === lowest && date < worst.date)) {
      worst = step;
      lowest = step.withBudgets;
    }
  }
  if (lowest === 0) return { kind: "covered" };
  return { kind: "gap", trip, amount: -lowest, date: worst.date, cause: causeOfGap(worst, draws) };
}

export function judgeTrip({ trip, judgedOn, draws }: TripDraws, lines: FundLines): TripFunding {
  const judged = lines.on(judgedOn);
  const verdict = tripVerdict(trip, judged, draws, lines);
  return { trip, judgedOn, balance: judged.balance, verdict };
}

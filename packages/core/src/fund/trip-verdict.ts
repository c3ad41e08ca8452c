import { laterOf, type Day } from "../dates/day";
import type { Minor } from "../money/currency";
import type { Converted } from "../money/exchange";
import type { Trip } from "../plan";
import type { FundLines, FundStep } from "./lines";
import { largestOutgoing, tripMovements, type TripMovement, type Viewpoint } from "./movements";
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
function causeOfGap({ date, balance }: FundStep, draws: TripDraws, viewpoint: Viewpoint) {
  const thatDay = tripMovements(draws.figures, viewpoint, date);
  const budgets = thatDay.filter((draw) => draw.kind === "budget");
  const costsFit = balance !== null && balance >= 0;
  return largestOutgoing(costsFit && budgets.length > 0 ? budgets : thatDay)!;
}

function tripVerdict(
  draws: TripDraws,
  judged: FundStep,
  lines: FundLines,
  viewpoint: Viewpoint,
): TripVerdict {
  const { trip } = draws.figures;
  if (judged.balance === null) return { kind: "waiting" };
  if (judged.balance < 0) {
    const { date, backAboveZero } = judged;
    return { kind: "short", trip, amount: -judged.balance, date, backAboveZero };
  }

  let worst = judged;
  let lowest = 0;
  for (const day of draws.days) {
    const step = lines.after(day);
    if (step.withBudgets === null) return { kind: "waiting" };
    if (step.withBudgets < lowest || (step.withBudgets === lowest && day.date < worst.date)) {
      worst = step;
      lowest = step.withBudgets;
    }
  }
  if (lowest === 0) return { kind: "covered" };
  const cause = causeOfGap(worst, draws, viewpoint);
  return { kind: "gap", trip, amount: -lowest, date: worst.date, cause };
}

export function judgeTrip(draws: TripDraws, lines: FundLines, viewpoint: Viewpoint): TripFunding {
  const { trip, start } = draws.figures;
  const judged = lines.on(laterOf(start, viewpoint.today));
  const verdict = tripVerdict(draws, judged, lines, viewpoint);
  return { trip, judgedOn: judged.date, balance: judged.balance, verdict };
}

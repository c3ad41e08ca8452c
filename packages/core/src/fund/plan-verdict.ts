import { compareDays, type Day } from "../dates/day";
import type { Minor } from "../money/currency";
import type { FundLines } from "./lines";
import { largestOutgoing, tripMovements, type Movement } from "./movements";
import type { FundSchedule } from "./schedule";
import type { Gap, Shortfall, TripFunding } from "./trip-verdict";

/** The full-budget line's lowest point, when it is below zero and no upcoming trip is the cause. */
export interface Dip {
  kind: "dip";
  /** Above zero. */
  amount: Minor;
  date: Day;
  /** The most that goes out that day. Null for a fund that is overdrawn already, or a trial. */
  cause: Movement | null;
}

export type PlanVerdict =
  { kind: "covered"; freeToSpend: Minor } | Dip | Gap | Shortfall | { kind: "waiting" };

export interface PlanJudgement {
  /** The first shortfall, or else the first gap, or else a dip. */
  verdict: PlanVerdict;
  /** In date order. */
  shortfalls: Shortfall[];
  /** In date order. */
  gaps: Gap[];
}

function deepestDip(schedule: FundSchedule, { steps }: FundLines): Dip | null {
  const lowest = steps.reduce((low, step) => Math.min(low, step.withBudgets ?? 0), 0);
  if (lowest === 0) return null;

  const { date } = steps.find((step) => step.withBudgets === lowest)!;
  const cause = largestOutgoing([
    ...schedule.trips.flatMap(({ figures }) => tripMovements(figures, schedule, date)),
    ...schedule.others.filter((other) => other.date === date),
  ]);
  return { kind: "dip", amount: -lowest, date, cause };
}

export function judgePlan(
  schedule: FundSchedule,
  lines: FundLines,
  trips: readonly TripFunding[],
): PlanJudgement {
  const verdicts = trips.map((trip) => trip.verdict);
  const shortfalls = verdicts.filter((verdict) => verdict.kind === "short");
  const gaps = verdicts.filter((verdict) => verdict.kind === "gap");
  gaps.sort((a, b) => compareDays(a.date, b.date));

  function unlessShort(): PlanVerdict {
    const freeToSpend = lines.on(schedule.today).free;
    if (freeToSpend === null) return { kind: "waiting" };
    return gaps[0] ?? deepestDip(schedule, lines) ?? { kind: "covered", freeToSpend };
  }

  return { verdict: shortfalls[0] ?? unlessShort(), shortfalls, gaps };
}

import type { Day, DaySpan } from "../dates/day";
import type { Minor } from "../money/currency";
import type { Converted } from "../money/exchange";
import { smallestFix, type Fix } from "./fix";
import { drawLines, type FundLines, type FundStep } from "./lines";
import { judgePlan, type PlanJudgement } from "./plan-verdict";
import type { FundSchedule } from "./schedule";
import { judgeTrip, type TripFunding } from "./trip-verdict";

/** Everything about the fund that follows the amounts saved, real or on trial. */
export interface FundForecast extends PlanJudgement {
  /** The money that is there, before any unpaid share. */
  inFundToday: Minor;
  /** What is left of it after the shares that are due or overdue. */
  projectedToday: Converted;
  monthlySaving: Minor;
  chart: ChartSeries;
  /** Any day from today on, also beyond the chart. An earlier day reads as today. */
  fundOn(day: Day): FundStep;
  /** The trips that are not over, by start date. */
  trips: TripFunding[];
  /** Null while a rate is missing. */
  fix: Fix | null;
}

export interface ChartSeries extends DaySpan {
  /** The first is on `start` and the last on `end`. */
  steps: FundStep[];
  /** The range that holds both lines and zero. */
  lowest: Minor;
  highest: Minor;
  /** Whether the full-budget line leaves the projection anywhere. */
  linesDiffer: boolean;
}

function chartSeries({ today, chartEnd }: FundSchedule, lines: FundLines): ChartSeries {
  const steps = lines.steps.slice(0, lines.steps.indexOf(lines.on(chartEnd)) + 1);
  return {
    start: today,
    end: chartEnd,
    steps,
    lowest: steps.reduce((low, step) => Math.min(low, step.withBudgets ?? step.balance ?? 0), 0),
    highest: steps.reduce((high, step) => Math.max(high, step.balance ?? 0), 0),
    linesDiffer: steps.some((step) => (step.withBudgets ?? step.balance) !== step.balance),
  };
}

export function forecastFund(schedule: FundSchedule): FundForecast {
  const lines = drawLines(schedule);
  const trips = schedule.trips
    .filter(({ figures }) => figures.status !== "past")
    .map((trip) => judgeTrip(trip, lines, schedule));
  return {
    inFundToday: schedule.inFundToday,
    projectedToday: lines.on(schedule.today).balance,
    monthlySaving: schedule.monthlySaving,
    chart: chartSeries(schedule, lines),
    fundOn: lines.on,
    trips,
    fix: smallestFix(schedule, lines),
    ...judgePlan(schedule, lines, trips),
  };
}

import { laterOf, shiftMonths, type Day } from "../dates/day";
import { groupedBy } from "../group-by";
import type { CurrencyCode, Minor } from "../money/currency";
import { plus, type Converted } from "../money/exchange";
import type { Plan, Trip } from "../plan";
import type { TripFigures } from "../trips/trip-figures";
import { largerOutgoing, plannedMovements } from "./movements";
import type { BudgetMovement, Movement, TripMovement } from "./movements";
import { savingDaysIn } from "./saving-days";

export const CHART_MONTHS = 24;

/** The plan boiled down to days, from which a forecast is made without reading a cost again. */
export interface FundSchedule {
  today: Day;
  chartEnd: Day;
  currency: CurrencyCode;
  inFundToday: Minor;
  monthlySaving: Minor;
  savingDay: number;
  /** Today, the chart's last day and each day on which money moves, in order. */
  days: FundDay[];
  /** The trips that are not over, by start date. */
  trips: TripDraws[];
}

export interface FundDay {
  date: Day;
  movements: Movement[];
  isSavingDay: boolean;
  /** The sum of the day's shares and one-offs. */
  entered: Converted;
  /** The sum of the day's budget remainders. */
  budgeted: Converted;
  largestOut: Movement | null;
}

export interface TripDraws {
  trip: Trip;
  judgedOn: Day;
  /** One for each day on which the trip takes money, in order. */
  draws: Draw[];
}

export interface Draw {
  date: Day;
  largest: TripMovement;
  largestBudget: BudgetMovement | null;
}

export function fundDay(date: Day, movements: Movement[] = []): FundDay {
  const day: FundDay = {
    date,
    movements,
    isSavingDay: false,
    entered: 0,
    budgeted: 0,
    largestOut: null,
  };
  for (const movement of movements) {
    if (movement.kind === "saving") day.isSavingDay = true;
    else if (movement.kind === "budget") day.budgeted = plus(day.budgeted, movement.amount);
    else day.entered = plus(day.entered, movement.amount);
    if ((movement.amount ?? 0) < 0) day.largestOut = largerOutgoing(day.largestOut, movement);
  }
  return day;
}

function addDraw(draws: Draw[], movement: TripMovement) {
  const budget = movement.kind === "budget" ? movement : null;
  const last = draws.at(-1);
  if (last?.date === movement.date) {
    last.largest = largerOutgoing(last.largest, movement);
    if (budget) last.largestBudget = largerOutgoing(last.largestBudget, budget);
  } else {
    draws.push({ date: movement.date, largest: movement, largestBudget: budget });
  }
}

function drawsByTrip(trips: readonly TripFigures[], days: readonly FundDay[], today: Day) {
  const byTrip = new Map<Trip, TripDraws>();
  for (const { trip, status, start } of trips) {
    if (status !== "past") byTrip.set(trip, { trip, judgedOn: laterOf(start, today), draws: [] });
  }
  for (const day of days) {
    for (const movement of day.movements) {
      if (movement.kind === "saving" || movement.kind === "one-off") continue;
      const upcoming = byTrip.get(movement.trip);
      if (upcoming && movement.amount !== 0) addDraw(upcoming.draws, movement);
    }
  }
  return [...byTrip.values()];
}

export function scheduleFund(
  { fund, profile }: Plan,
  trips: readonly TripFigures[],
  inFundToday: Minor,
  today: Day,
): FundSchedule {
  const chartEnd = shiftMonths(today, CHART_MONTHS);
  const byDay = groupedBy(plannedMovements(fund, trips, today), (movement) => movement.date);
  const horizon = [...byDay.keys()].reduce(laterOf, chartEnd);
  for (const date of savingDaysIn(laterOf(today, fund.savingAfter), horizon, fund.savingDay)) {
    const saving: Movement = { kind: "saving", id: date, date, amount: fund.monthlySaving };
    byDay.set(date, [saving, ...(byDay.get(date) ?? [])]);
  }
  const dates = [...new Set([today, chartEnd, ...byDay.keys()])].sort();
  const days = dates.map((date) => fundDay(date, byDay.get(date)));

  return {
    today,
    chartEnd,
    currency: profile.currency,
    inFundToday,
    monthlySaving: fund.monthlySaving,
    savingDay: fund.savingDay,
    days,
    trips: drawsByTrip(trips, days, today),
  };
}

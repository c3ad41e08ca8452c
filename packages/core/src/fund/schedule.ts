import { laterOf, shiftMonths, type Day } from "../dates/day";
import type { CurrencyCode, Minor } from "../money/currency";
import type { Exchange } from "../money/exchange";
import type { Plan, Trip } from "../plan";
import type { TripFigures } from "../trips/trip-figures";
import { addToDays, inDateOrder, quietDay, type FundDay } from "./fund-days";
import { largerOutgoing, oneOffMovements, savingMovements, tripMovements } from "./movements";
import type { TripMovement } from "./movements";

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

export interface TripDraws {
  trip: Trip;
  judgedOn: Day;
  /** Its budgets, and its largest share on each day that it takes money. */
  draws: TripMovement[];
}

function drawsOf(movements: readonly TripMovement[]) {
  const draws: TripMovement[] = [];
  let last: TripMovement | undefined;
  for (const movement of movements) {
    if (movement.amount === 0) continue;
    const repeats = last?.date === movement.date && last.kind === movement.kind;
    last = repeats ? largerOutgoing(draws.pop()!, movement) : movement;
    draws.push(last);
  }
  return draws;
}

export function scheduleFund(
  { fund, profile }: Plan,
  figures: readonly TripFigures[],
  inFundToday: Minor,
  today: Day,
  exchange: Exchange,
): FundSchedule {
  const chartEnd = shiftMonths(today, CHART_MONTHS);
  const days = new Map([today, chartEnd].map((date) => [date, quietDay(date)]));
  const trips: TripDraws[] = [];

  for (const own of figures) {
    const movements = tripMovements(own, fund, today, exchange);
    addToDays(days, movements);
    if (own.status === "past") continue;
    trips.push({ trip: own.trip, judgedOn: laterOf(own.start, today), draws: drawsOf(movements) });
  }
  addToDays(days, oneOffMovements(fund, today));
  addToDays(days, savingMovements(fund, today, [...days.keys()].reduce(laterOf)));

  return {
    today,
    chartEnd,
    currency: profile.currency,
    inFundToday,
    monthlySaving: fund.monthlySaving,
    savingDay: fund.savingDay,
    days: inDateOrder(days),
    trips,
  };
}

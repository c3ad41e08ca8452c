import { shiftMonths, type Day } from "../dates/day";
import type { CurrencyCode, Minor } from "../money/currency";
import { less } from "../money/exchange";
import type { Fund, Plan } from "../plan";
import type { TripFigures } from "../trips/trip-figures";
import { fundCalendar, type FundCalendar, type FundDay } from "./fund-days";
import { budgetMovements, oneOffMovements, savingMovements, shareMovements } from "./movements";
import type { Movement, TripMovement } from "./movements";

export const CHART_MONTHS = 24;

/** The plan boiled down to days, from which a forecast is made without adding up a cost again. */
export interface FundSchedule {
  today: Day;
  chartEnd: Day;
  currency: CurrencyCode;
  inFundToday: Minor;
  monthlySaving: Minor;
  savingDay: number;
  /** Today, the chart's last day and each day on which money moves, in order. */
  days: FundDay[];
  /** By start date. Past ones too, since their overdue shares still count. */
  trips: TripDraws[];
  /** The savings, then the one-offs. */
  others: Movement[];
}

export interface TripDraws {
  figures: TripFigures;
  budgets: TripMovement[];
  /** The days on which it takes money, in any order. */
  days: FundDay[];
}

/** Shares are only summed here. There are thousands, so their movements are made on demand. */
function addTrip(calendar: FundCalendar, figures: TripFigures, fund: Fund, today: Day): TripDraws {
  const { trip, owed } = figures;
  const budgets = budgetMovements(figures, fund, today);
  const days: FundDay[] = [];
  trip.costs.forEach(({ due }, at) => {
    const amount = owed[at];
    if (amount === undefined) return;
    const day = calendar.add("share", due, less(0, amount));
    if (amount !== 0) days.push(day);
  });
  for (const { kind, date, amount } of budgets) days.push(calendar.add(kind, date, amount));
  return { figures, budgets, days };
}

export const drawsOn = (day: Day, { figures, budgets }: TripDraws, today: Day) =>
  shareMovements(figures, today, day).concat(budgets.filter(({ date }) => date === day));

export function scheduleFund(
  { fund, profile }: Plan,
  figures: readonly TripFigures[],
  inFundToday: Minor,
  today: Day,
): FundSchedule {
  const chartEnd = shiftMonths(today, CHART_MONTHS);
  const calendar = fundCalendar(today);
  calendar.open(chartEnd);

  const trips = figures.map((trip) => addTrip(calendar, trip, fund, today));
  const oneOffs = oneOffMovements(fund, today);
  for (const { kind, date, amount } of oneOffs) calendar.add(kind, date, amount);
  const savings = savingMovements(fund, today, calendar.lastDate());
  for (const { kind, date, amount } of savings) calendar.add(kind, date, amount);

  return {
    today,
    chartEnd,
    currency: profile.currency,
    inFundToday,
    monthlySaving: fund.monthlySaving,
    savingDay: fund.savingDay,
    days: calendar.inOrder(),
    trips,
    others: savings.concat(oneOffs),
  };
}

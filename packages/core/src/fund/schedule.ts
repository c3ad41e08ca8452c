import { compareDays, shiftMonths, type Day } from "../dates/day";
import type { CurrencyCode, Minor } from "../money/currency";
import { less, type Exchange } from "../money/exchange";
import type { Plan, Trip } from "../plan";
import { tripFigures, type TripFigures } from "../trips/trip-figures";
import { fundCalendar, type FundDay } from "./fund-days";
import { budgetCounts, oneOffMovements, savingMovements } from "./movements";
import type { Movement, Viewpoint } from "./movements";

export const CHART_MONTHS = 24;

/** The plan boiled down to days, from which a forecast is made without adding up a cost again. */
export interface FundSchedule extends Viewpoint {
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
  /** The days on which it takes money, in any order. */
  days: FundDay[];
}

export function scheduleFund(
  plan: Plan,
  inFundToday: Minor,
  today: Day,
  exchange: Exchange,
): FundSchedule {
  const { fund, profile } = plan;
  const chartEnd = shiftMonths(today, CHART_MONTHS);
  const calendar = fundCalendar(today);
  calendar.open(chartEnd);

  /** Shares and budgets are only summed here. There are thousands, so they are listed on demand. */
  function addTrip(trip: Trip): TripDraws {
    const days: FundDay[] = [];
    const figures = tripFigures(trip, today, exchange, (due, amount) => {
      const day = calendar.add("share", due, less(0, amount));
      if (amount !== 0) days.push(day);
    });
    for (const own of figures.stays) {
      if (!budgetCounts(own, fund.openingDate)) continue;
      days.push(calendar.add("budget", own.stay.start, less(0, own.ownRest)));
    }
    return { figures, days };
  }

  const trips = plan.trips
    .map(addTrip)
    .sort(({ figures: a }, { figures: b }) => a.daysAway - b.daysAway || compareDays(a.end, b.end));
  const oneOffs = oneOffMovements(fund, today);
  for (const { kind, date, amount } of oneOffs) calendar.add(kind, date, amount);
  const savings = savingMovements(fund, today, calendar.lastDate());
  for (const { kind, date, amount } of savings) calendar.add(kind, date, amount);

  return {
    today,
    chartEnd,
    openingDate: fund.openingDate,
    toHome: exchange.toHome,
    currency: profile.currency,
    inFundToday,
    monthlySaving: fund.monthlySaving,
    savingDay: fund.savingDay,
    days: calendar.inOrder(),
    trips,
    others: savings.concat(oneOffs),
  };
}

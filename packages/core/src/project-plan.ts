import type { Day } from "./dates/day";
import { forecastFund, type FundForecast } from "./fund/forecast";
import { fundToday, type FundToday } from "./fund/fund-today";
import { ledgerOnDemand, type FundLedger } from "./fund/ledger";
import { scheduleFund, type FundSchedule } from "./fund/schedule";
import type { TripFunding } from "./fund/trip-verdict";
import { projectLeave, type LeaveOutlook } from "./leave/project-leave";
import type { CurrencyCode } from "./money/currency";
import { exchangeInto, type Exchange } from "./money/exchange";
import { staleRatesDate } from "./money/stale-rates";
import type { Plan, Trip } from "./plan";
import type { TripFigures } from "./trips/trip-figures";

/** A plan seen from one day. Every badge, chart, list and reminder reads this, so they agree. */
export interface Outlook {
  today: Day;
  /** The home currency, which every amount is in unless it says otherwise. */
  currency: CurrencyCode;
  toHome: Exchange["toHome"];
  /** The date of the rates, when they are old and the plan uses them. */
  staleRatesFrom: Day | null;
  /** By start date. */
  trips: TripOutlook[];
  /** Planned and ongoing trips, by start date. */
  upcoming: TripOutlook[];
  /** Newest first. */
  past: TripOutlook[];
  tripById: ReadonlyMap<string, TripOutlook>;
  fund: FundOutlook;
  leave: LeaveOutlook;
}

export interface TripOutlook extends TripFigures {
  /** Null once the trip is over. */
  funding: TripFunding | null;
  /** The leave left once the trip begins. Null after that. */
  leaveAfter: number | null;
}

export interface FundOutlook extends FundToday, FundLedger, FundForecast {
  /** The latest trip to be over since the balance was updated, which is a reason to update it. */
  endedSinceUpdate: Trip | null;
  /** What `tryAmounts` works from. */
  schedule: FundSchedule;
}

function projectFund(plan: Plan, today: Day, exchange: Exchange): FundOutlook {
  const now = fundToday(plan.fund, today);
  const schedule = scheduleFund(plan, now.inFundToday, today, exchange);
  const ended = schedule.trips.filter(
    ({ figures }) => figures.status === "past" && figures.end > plan.fund.openingDate,
  );
  // Spreading the ledger would read it.
  return Object.assign(ledgerOnDemand(schedule), {
    endedSinceUpdate: ended.at(-1)?.figures.trip ?? null,
    schedule,
    ...now,
    ...forecastFund(schedule),
  });
}

export function projectPlan(plan: Plan, today: Day): Outlook {
  const { currency } = plan.profile;
  const exchange = exchangeInto(currency, plan.rates);
  const fund = projectFund(plan, today, exchange);
  const figures = fund.schedule.trips.map((trip) => trip.figures);
  const leave = projectLeave(plan.leave, figures, today);

  const fundingOf = new Map(fund.trips.map((funding) => [funding.trip, funding]));
  const trips = figures.map((own): TripOutlook => {
    // Named one by one, since a spread is far slower.
    const { trip, start, end, status, daysAway, total, share, stays, leaveDays } = own;
    return {
      trip,
      start,
      end,
      status,
      daysAway,
      total,
      share,
      stays,
      funding: fundingOf.get(trip) ?? null,
      leaveDays,
      leaveAfter: status === "planned" ? (leave.linesOfTrip(trip.id)[0]?.left ?? null) : null,
    };
  });

  return {
    today,
    currency,
    toHome: exchange.toHome,
    staleRatesFrom: staleRatesDate(plan, today),
    trips,
    upcoming: trips.filter((trip) => trip.status !== "past"),
    past: trips.filter((trip) => trip.status === "past").reverse(),
    tripById: new Map(trips.map((outlook) => [outlook.trip.id, outlook])),
    fund,
    leave,
  };
}

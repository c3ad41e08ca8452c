import { toDecimal, type Converted, type FundStep, type TripOutlook } from "@leeway/core";
import type { Answer } from "./answer";

const COVER = {
  covered: "covered",
  gap: "covered-with-gap",
  short: "short",
  waiting: "waiting-for-rates",
};

/** A plan's main figures as plain JSON, with null for any that waits for a rate. */
export function toResult({ outlook, days, nextYear }: Answer) {
  const { currency, fund, leave, trips } = outlook;
  const text = (amount: Converted = null) => (amount === null ? null : toDecimal(amount, currency));

  const dayResult = ({ balance, withBudgets, free }: FundStep) => ({
    balance: text(balance),
    withBudgets: text(withBudgets),
    spare: text(free),
  });

  const tripResult = ({ status, total, share, funding, leaveDays, leaveAfter }: TripOutlook) => ({
    status,
    total: text(total),
    share: text(share),
    ...(funding && { atStart: text(funding.balance), cover: COVER[funding.verdict.kind] }),
    ...(funding?.verdict.kind === "gap" && {
      gap: { amount: text(funding.verdict.amount), date: funding.verdict.date },
    }),
    leaveDays,
    ...(leaveAfter !== null && { leaveAfter }),
  });

  return {
    fund: {
      on: Object.fromEntries(days.map((day) => [day.date, dayResult(day)])),
      fix: { oneOff: text(fund.fix?.oneOff), extraMonthly: text(fund.fix?.extraMonthly) },
    },
    leave: {
      availableToday: leave.availableToday,
      yearEnd: leave.thisYear.leftAtEnd,
      lostAtYearEnd: leave.thisYear.lost,
      nextYearEnd: nextYear.leftAtEnd,
    },
    trips: Object.fromEntries(trips.map((outlook) => [outlook.trip.id, tripResult(outlook)])),
  };
}

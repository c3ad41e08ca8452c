import { projectPlan, toDecimal } from "@leeway/core";
import type { Converted, Day, Plan, TripOutlook } from "@leeway/core";

const COVER = {
  covered: "covered",
  gap: "covered-with-gap",
  short: "short",
  waiting: "waiting-for-rates",
};

/** A plan's main figures as plain JSON, with null for any that waits for a rate. */
export function toResult(plan: Plan, today: Day, ask: readonly Day[]) {
  const { currency, fund, leave, trips } = projectPlan(plan, today);
  const text = (amount: Converted = null) => (amount === null ? null : toDecimal(amount, currency));

  function dayResult(day: Day) {
    // A projection only looks forward, so an earlier day needs one made from that day.
    const { fundOn } = day < today ? projectPlan(plan, day).fund : fund;
    const { balance, withBudgets, free } = fundOn(day);
    return { balance: text(balance), withBudgets: text(withBudgets), spare: text(free) };
  }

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
      on: Object.fromEntries([today, ...ask].map((day) => [day, dayResult(day)])),
      fix: { oneOff: text(fund.fix?.oneOff), extraMonthly: text(fund.fix?.extraMonthly) },
    },
    leave: {
      availableToday: leave.availableToday,
      yearEnd: leave.thisYear.leftAtEnd,
      lostAtYearEnd: leave.thisYear.lost,
      nextYearEnd: leave.yearAhead(1).leftAtEnd,
    },
    trips: Object.fromEntries(trips.map((outlook) => [outlook.trip.id, tripResult(outlook)])),
  };
}

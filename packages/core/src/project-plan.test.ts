import fc from "fast-check";
import { expect, test } from "vitest";
import { anyAmount, anyDay, anyPlan, anySignedAmount, LAST_DAY } from "../test/any-plan";
import { anEntry, aStay, aTrip, outlookOf, TODAY } from "../test/builders";
import { fundDayByDay, tripByHand } from "../test/day-by-day";
import { leaveDayByDay } from "../test/leave-day-by-day";
import { fundToday, laterOf, minorPerUnit, projectPlan, tryAmounts } from ".";

const holds = (...property) => fc.assert(fc.property(...property), { seed: 2027, numRuns: 150 });
const lines = ({ balance, withBudgets }) => [balance, withBudgets];
const ledgerOf = (fund) => [...fund.overdue, ...fund.comingUp.flatMap((month) => month.lines)];

/** Saves the amounts as the database does: a new saving applies from today on. */
function withAmounts(plan, monthlySaving, oneOff, date) {
  const fund = {
    ...plan.fund,
    monthlySaving,
    savedEarlier: fundToday(plan.fund, TODAY).savedSinceUpdate,
    savingAfter: laterOf(plan.fund.savingAfter, TODAY),
    entries: [...plan.fund.entries, anEntry(oneOff, date)],
  };
  return projectPlan({ ...plan, fund }, TODAY).fund;
}

test("lists upcoming trips by start date, and past ones newest first", () => {
  const starts = ["2027-09-01", "2026-03-01", TODAY, "2026-08-01"];
  const outlook = outlookOf({
    trips: starts.map((day) => aTrip([aStay(day, day)], [], { id: day })),
  });
  expect(outlook.upcoming.map((trip) => trip.start)).toEqual([TODAY, "2027-09-01"]);
  expect(outlook.past.map((trip) => trip.start)).toEqual(["2026-08-01", "2026-03-01"]);
  expect(outlook.tripById.get("2027-09-01")).toMatchObject({ status: "planned", daysAway: 237 });
  expect(outlook.tripById.get("2026-08-01")).toMatchObject({ funding: null, leaveAfter: null });
});

test("both lines and free to spend equal a count made day by day", () =>
  holds(anyPlan, (plan) => {
    const { fund } = projectPlan(plan, TODAY);
    const days = fundDayByDay(plan, TODAY, LAST_DAY);
    const text = (day) => [day.date, ...lines(day), day.free].join();
    expect(days.map(({ date }) => text(fund.fundOn(date)))).toEqual(days.map(text));
    expect(fund.verdict.kind === "covered").toBe(days.every((day) => day.withBudgets >= 0));
  }));

test("each trip's figures and verdict equal a count made day by day", () => {
  const seen = new Set();
  holds(anyPlan, (plan) => {
    const days = fundDayByDay(plan, TODAY, LAST_DAY);
    for (const { trip, total, share, funding } of projectPlan(plan, TODAY).trips) {
      const { shares, budgets, judgedOn, ...sums } = tripByHand(plan, trip, TODAY);
      expect({ total, share }).toEqual(sums);
      if (!funding) continue;

      const { balance } = days.find((day) => day.date === judgedOn);
      const takes = [...shares, ...budgets].filter((it) => it.amount > 0).map((it) => it.day);
      const [worst] = days
        .filter((day) => takes.includes(day.date) && day.withBudgets < 0)
        .sort((a, b) => a.withBudgets - b.withBudgets);
      const back = days.find((day) => day.date > judgedOn && day.balance >= 0);
      const short = { kind: "short", amount: -balance, ...(back && { backAboveZero: back.date }) };
      const gap = worst && { kind: "gap", amount: -worst.withBudgets, date: worst.date };
      const verdict = balance < 0 ? short : (gap ?? { kind: "covered" });
      expect(funding).toMatchObject({ judgedOn, balance, verdict });
      seen.add(verdict.kind);
    }
  });
  expect(seen).toEqual(new Set(["covered", "gap", "short"]));
});

test("leave equals a count made day by day", () =>
  holds(anyPlan, (plan) => {
    const { leave, trips } = projectPlan(plan, TODAY);
    const byDay = leaveDayByDay(plan, LAST_DAY);
    expect(leave.availableToday).toBe(byDay.get(TODAY).available);
    for (const year of [leave.thisYear, leave.yearAhead(1)]) {
      expect(year.leftAtEnd).toBe(byDay.get(year.end).ofWholeYear);
    }
    for (const { start, leaveAfter } of trips) {
      expect(leaveAfter).toBe(start > TODAY ? byDay.get(start).available : null);
    }
  }));

test("every step of the chart can be traced in the ledger", () =>
  holds(anyPlan, (plan) => {
    const { fund } = projectPlan(plan, TODAY);
    const { chart, inFundToday } = fund;
    const ledger = ledgerOf(fund);
    for (const step of chart.steps) {
      const line = ledger.filter(({ movement }) => movement.date <= step.date).at(-1);
      expect(lines(step)).toEqual(line ? lines(line) : [inFundToday, inFundToday]);
    }
  }));

test("paying a share changes neither line from its due date on", () =>
  holds(anyPlan, fc.nat(), (original, pick) => {
    const plan = structuredClone(original);
    const before = projectPlan(plan, TODAY).fund;
    const shares = ledgerOf(before).filter((line) => line.movement.kind === "share");
    fc.pre(shares.length > 0);
    const { cost, amount, date } = shares[pick % shares.length].movement;

    cost.shares[0].paid = cost.shares[0].amount;
    plan.fund.entries.push(anEntry(amount, TODAY, "payment"));
    const after = projectPlan(plan, TODAY).fund;

    const days = before.schedule.days.map((day) => day.date).filter((day) => day >= date);
    expect(days.map(after.fundOn).map(lines)).toEqual(days.map(before.fundOn).map(lines));
    expect(after.inFundToday).toBe(before.inFundToday + amount);
  }));

test("the fix is enough, and nothing less is", () =>
  holds(anyPlan, (plan) => {
    const { oneOff, oneOffBy, extraMonthly, monthlySaving } = projectPlan(plan, TODAY).fund.fix;
    const unit = minorPerUnit(plan.profile.currency);
    const covers = (monthly, once) =>
      withAmounts(plan, monthly, once, oneOffBy ?? TODAY).verdict.kind === "covered";
    expect(extraMonthly % unit).toBe(0);
    expect(covers(monthlySaving, oneOff)).toBe(true);
    expect(extraMonthly > 0 && covers(monthlySaving - unit, oneOff)).toBe(false);
    expect(oneOff > 0 && covers(1e12, oneOff - 1)).toBe(false);
  }));

test("trying amounts equals projecting the plan with them", () =>
  holds(anyPlan, anyAmount, anySignedAmount, anyDay, (plan, monthlySaving, amount, date) => {
    const shown = ({ inFundToday, chart, trips, fix, verdict, fundOn }) => [
      [inFundToday, chart, trips, fix, fundOn(LAST_DAY)],
      [verdict.kind, verdict.amount, verdict.date, verdict.freeToSpend],
    ];
    const outlook = projectPlan(plan, TODAY);
    const tried = tryAmounts(outlook, { monthlySaving, oneOff: { date, amount } });
    expect(shown(tried)).toEqual(shown(withAmounts(plan, monthlySaving, amount, date)));
    expect(shown(tryAmounts(outlook, {}))).toEqual(shown(projectPlan(plan, TODAY).fund));
  }));

test("with no rates, each figure is either withheld or just what it is with them", () =>
  holds(anyPlan, (plan) => {
    const figures = ({ trips, fund }) => [
      ...trips.flatMap(({ total, share, funding }) => [total, share, funding?.balance]),
      ...fund.trips.map(({ verdict }) => (verdict.kind === "waiting" ? null : verdict.kind)),
      ...[TODAY, "2027-06-01", LAST_DAY]
        .map(fund.fundOn)
        .flatMap((day) => [...lines(day), day.free]),
      fund.fix,
    ];
    const known = figures(projectPlan(plan, TODAY));
    const without = figures(projectPlan({ ...plan, rates: null }, TODAY));
    expect(without.map((figure, at) => figure ?? known[at])).toEqual(known);
  }));

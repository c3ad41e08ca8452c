// The rules written out the slow and obvious way, sharing no code with the engine.
import type { Cost, CurrencyCode, Day, Plan, Stay, Trip } from "../src";

export function everyDay(first: Day, last: Day) {
  const days: Day[] = [];
  for (let time = Date.parse(first); time <= Date.parse(last); time += 86_400_000) {
    days.push(new Date(time).toISOString().slice(0, 10));
  }
  return days;
}

export const summed = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

/** Counts in parts of a home unit so small that every rate divides them exactly. */
function exactMoney({ rates, profile }: Plan) {
  const perDollar = (code: string) =>
    BigInt(Math.round(Number(rates!.perDollar[code as CurrencyCode]) * 1e8)) *
    (code === "JPY" ? 1n : 100n);
  const parts = Object.keys(rates!.perDollar).reduce((all, code) => all * perDollar(code), 2n);
  const exact = (amount: number, code: string) =>
    (BigInt(amount) * parts * perDollar(profile.currency)) / perDollar(code);
  const round = (value: bigint, among = 1) =>
    Number((value + (parts * BigInt(among)) / 2n) / (parts * BigInt(among)));
  return { exact, round, home: (amount: number, code: string) => round(exact(amount, code)) };
}

export function tripByHand(plan: Plan, trip: Trip, today: Day) {
  const { exact, round, home } = exactMoney(plan);
  const mine = (cost: Cost) => cost.shares.find((share) => share.seat === trip.seat)!;
  const costsOf = (stayId: string | null) => trip.costs.filter((cost) => cost.stayId === stayId);
  const costed = (stayId: string | null) =>
    summed(costsOf(stayId).map((cost) => home(cost.amount, cost.currency)));
  const left = (stay: Stay) =>
    costsOf(stay.id).reduce(
      (rest, cost) => rest - exact(cost.amount, cost.currency),
      exact(stay.budget, stay.currency),
    );
  const fromToday = (day: Day) => (day < today ? today : day);

  const shares = trip.costs.map((cost) => ({
    day: fromToday(cost.due),
    amount: home(Math.max(0, mine(cost).amount - mine(cost).paid), cost.currency),
  }));
  const budgets = trip.stays
    .filter((stay) => plan.fund.openingDate < stay.end && left(stay) > 0n)
    .map((stay) => ({
      day: fromToday(stay.start),
      amount: round(left(stay), trip.members.length),
    }));
  const stayTotals = trip.stays.map((stay) =>
    left(stay) > 0n ? home(stay.budget, stay.currency) : costed(stay.id),
  );
  return {
    total: summed(stayTotals) + costed(null),
    share: summed(trip.costs.map((cost) => home(mine(cost).amount, cost.currency))),
    judgedOn: fromToday(trip.stays[0]!.start),
    shares,
    budgets,
  };
}

export function fundDayByDay(plan: Plan, today: Day, last: Day) {
  const { fund } = plan;
  const trips = plan.trips.map((trip) => tripByHand(plan, trip, today));
  const entries = fund.entries.map(({ date, amount }) => ({ day: date, amount }));
  const shares = trips.flatMap((trip) => trip.shares);
  const budgets = trips.flatMap((trip) => trip.budgets);

  let saved = fund.openingBalance + fund.savedEarlier;
  const days = everyDay(fund.savingAfter < today ? fund.savingAfter : today, last).map((date) => {
    const soFar = (items: typeof entries) =>
      summed(items.filter((item) => item.day <= date).map((item) => item.amount));
    if (date > fund.savingAfter && Number(date.slice(8)) === fund.savingDay)
      saved += fund.monthlySaving;
    const balance = saved + soFar(entries) - soFar(shares);
    return { date, balance, withBudgets: balance - soFar(budgets), free: 0 };
  });

  let lowest = Infinity;
  for (const day of [...days].reverse()) {
    lowest = Math.min(lowest, day.withBudgets);
    day.free = Math.max(0, lowest);
  }
  return days.filter((day) => day.date >= today);
}

import { compareDays, leaveYearStart, minorPerUnit } from "@leeway/core";
import type { Cost, CurrencyCode, Plan, Trip } from "@leeway/core";
import type { WrittenPlan } from "./plan-file";
import { splitEqually } from "./split";

type WrittenTrip = WrittenPlan["trips"][number];

/** Exact, since a file's amounts are far smaller than the largest whole double. */
const toMinor = (text: string, currency: CurrencyCode) =>
  Math.round(Number(text) * minorPerUnit(currency));

const stayId = (trip: WrittenTrip, index: number) => `${trip.id}/stay/${index}`;

function toCost(trip: WrittenTrip, cost: WrittenTrip["costs"][number], index: number): Cost {
  const amount = toMinor(cost.amount, cost.currency);
  const seats = (cost.split ?? trip.members)
    .map((name) => trip.members.indexOf(name))
    .sort((a, b) => a - b);
  const parts = splitEqually(amount, seats.length);
  return {
    id: `${trip.id}/cost/${index}`,
    stayId: typeof cost.stay === "number" ? stayId(trip, cost.stay) : null,
    label: `Cost ${index + 1}`,
    amount,
    currency: cost.currency,
    due: cost.due,
    split: cost.split ? seats : null,
    shares: seats.map((seat, at) => ({
      seat,
      amount: parts[at]!,
      paid: trip.members[seat] === "me" ? toMinor(cost.paid, cost.currency) : 0,
    })),
  };
}

const toTrip = (trip: WrittenTrip): Trip => ({
  id: trip.id,
  title: trip.id,
  photoUrl: null,
  stockPhotoKey: null,
  hue: 0,
  inviteCode: "",
  inviteActive: false,
  inviteToken: "",
  seat: trip.members.indexOf("me"),
  leaveDays: trip.leaveDays ?? null,
  members: trip.members.map((name, seat) => ({ seat, name, role: seat ? "member" : "owner" })),
  stays: trip.stays
    .map(({ start, end, budget, currency }, index) => ({
      id: stayId(trip, index),
      place: `Stay ${index + 1}`,
      start,
      end,
      budget: toMinor(budget, currency),
      currency,
    }))
    .sort((a, b) => compareDays(a.start, b.start)),
  costs: trip.costs
    .map((cost, index) => toCost(trip, cost, index))
    .sort((a, b) => compareDays(a.due, b.due)),
});

const planFor = ({ today, home, rates, fund, leave, trips }: WrittenPlan): Plan => ({
  profile: { id: "me", email: "planner@example.com", name: "Planner", currency: home },
  fund: {
    openingBalance: toMinor(fund.openingBalance, home),
    openingDate: fund.openingDate,
    monthlySaving: toMinor(fund.monthlySaving, home),
    savingDay: fund.savingDay,
    savingAfter: fund.openingDate,
    savedEarlier: 0,
    entries: fund.entries.map(({ date, amount }, index) => ({
      id: `fund/${index}`,
      kind: "one-off",
      date,
      amount: toMinor(amount, home),
      label: `One-off ${index + 1}`,
      costId: null,
      paidBefore: 0,
      byOwner: false,
    })),
  },
  leave: {
    ...leave,
    carriedInto: leave.carriedInto ?? leaveYearStart(today, leave.yearStartMonth),
    entries: leave.entries.map((entry, index) => ({
      id: `leave/${index}`,
      label: `Other leave ${index + 1}`,
      ...entry,
    })),
  },
  trips: trips.map(toTrip),
  rates: rates ? { date: today, perDollar: { USD: "1", ...rates } } : null,
  friendToken: "",
  friends: [],
  friendTrips: [],
});

/** The plan as the app would get it. Going through JSON also lays it out in memory the same way. */
export const toPlan = (written: WrittenPlan): Plan => JSON.parse(JSON.stringify(planFor(written)));

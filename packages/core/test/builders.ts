import { splitEqually } from "../../../dev/outlook/split";
import { projectPlan } from "../src";
import type { Cost, CurrencyCode, Day, Fund, FundEntry, Leave, Plan, Stay, Trip } from "../src";

/** A Thursday. */
export const TODAY = "2027-01-07";

export const RATES = {
  date: TODAY,
  perDollar: { USD: "1", EUR: "0.92", GBP: "0.79", JPY: "150", INR: "96.08534228" },
};

let lastId = 0;
const nextId = () => `id-${++lastId}`;

export const aStay = (start: Day, end: Day, budget = 0, currency: CurrencyCode = "GBP"): Stay => ({
  id: nextId(),
  place: "Rome",
  start,
  end,
  budget,
  currency,
});

/** Split among the first `among` seats. The user has seat 0, and has paid `paid`. */
export const aCost = (
  amount: number,
  due: Day,
  { among = 1, paid = 0, ...rest }: Partial<Cost> & { among?: number; paid?: number } = {},
): Cost => ({
  id: nextId(),
  stayId: null,
  label: "Hotel",
  amount,
  currency: "GBP",
  due,
  split: null,
  shares: splitEqually(amount, among).map((part, seat) => ({
    seat,
    amount: part,
    paid: seat === 0 ? paid : 0,
  })),
  ...rest,
});

export const aTrip = (
  stays: Stay[],
  costs: Cost[] = [],
  { people = 1, ...rest }: Partial<Trip> & { people?: number } = {},
): Trip => ({
  id: nextId(),
  title: "Italy",
  photoUrl: null,
  stockPhotoKey: null,
  hue: 0,
  inviteCode: "K7MP4XQ2",
  inviteActive: true,
  inviteToken: "token",
  seat: 0,
  leaveDays: null,
  members: Array.from({ length: people }, (_, seat) => ({ seat, name: "Member", role: "member" })),
  stays,
  costs,
  ...rest,
});

/** From Saturday 10 July, by when six savings have come in. */
export const aJulyTrip = (...costs: Cost[]) => aTrip([aStay("2027-07-10", "2027-07-17")], costs);

export const anEntry = (amount: number, date: Day, kind: FundEntry["kind"] = "one-off") => ({
  id: nextId(),
  kind,
  date,
  amount,
  label: "Bonus",
  costId: null,
  paidBefore: 0,
  byOwner: false,
});

export const otherLeave = (days: number, date: Day) => ({ id: nextId(), date, days, label: "Off" });

interface PlanParts extends Partial<Pick<Plan, "trips" | "rates">> {
  currency?: CurrencyCode;
  fund?: Partial<Fund>;
  leave?: Partial<Leave>;
}

/** By default: £1,000 today, £200 more on each 1st, and 20 days of leave from January. */
export const aPlan = ({ currency = "GBP", fund, leave, ...rest }: PlanParts = {}): Plan => ({
  profile: { id: "planner", email: "planner@example.com", name: "Planner", currency },
  fund: {
    openingBalance: 1000_00,
    openingDate: TODAY,
    monthlySaving: 200_00,
    savingDay: 1,
    savingAfter: fund?.openingDate ?? TODAY,
    savedEarlier: 0,
    entries: [],
    ...fund,
  },
  leave: {
    annualDays: 20,
    earnedPerMonth: 0,
    yearStartMonth: 1,
    carriedOver: 0,
    carriedInto: "2027-01-01",
    carryLimit: 0,
    entries: [],
    ...leave,
  },
  trips: [],
  rates: RATES,
  friendToken: "token",
  friends: [],
  friendTrips: [],
  ...rest,
});

export const outlookOf = (parts: PlanParts = {}, today = TODAY) => projectPlan(aPlan(parts), today);

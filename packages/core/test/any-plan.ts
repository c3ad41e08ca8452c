import fc from "fast-check";
import { leaveYearStart, shiftDays, type CurrencyCode } from "../src";
import { aCost, anEntry, aPlan, aStay, aTrip, otherLeave, TODAY } from "./builders";

/** Nothing in a generated plan happens later than this. */
export const LAST_DAY = shiftDays(TODAY, 1000);

// Coarse days and amounts come up often, so that ties and exact zeros do too.
export const anyDay = fc
  .oneof(fc.integer({ min: -90, max: 900 }), fc.constantFrom(-7, -1, 0, 1, 25, 53, 355))
  .map((days) => shiftDays(TODAY, days));
export const anyAmount = fc.oneof(
  fc.integer({ min: 1, max: 3000_00 }),
  fc.constantFrom(200_00, 600_00, 1000_00),
);
export const anySignedAmount = fc
  .tuple(anyAmount, fc.constantFrom(1, -1))
  .map(([n, sign]) => n * sign);

const anyCurrency = fc.constantFrom<CurrencyCode>("GBP", "GBP", "EUR", "JPY", "INR");
const orZero = (amount: fc.Arbitrary<number>) => fc.oneof(amount, amount, fc.constant(0));
const tenths = (min: number, max: number) => fc.integer({ min, max }).map((count) => count / 10);

const anyStay = fc.tuple(fc.integer({ min: 1, max: 25 }), orZero(anyAmount), anyCurrency);
const anyCost = fc.record({
  amount: anyAmount,
  due: anyDay,
  currency: anyCurrency,
  stay: fc.nat(3),
  among: fc.integer({ min: 1, max: 4 }),
  paid: fc.constantFrom(0, 0, 0, 50_00, 600_00),
});

const anyTrip = fc
  .record({
    start: anyDay,
    legs: fc.array(anyStay, { minLength: 1, maxLength: 3 }),
    bills: fc.array(anyCost, { maxLength: 5 }),
    people: fc.integer({ min: 1, max: 4 }),
    leaveDays: fc.option(tenths(0, 200), { freq: 2 }),
  })
  .map(({ start, legs, bills, people, leaveDays }) => {
    let day = start;
    const stays = legs.map(([nights, ...budget]) =>
      aStay(day, (day = shiftDays(day, nights)), ...budget),
    );
    const costs = bills.map(({ amount, due, stay, among, ...rest }) =>
      aCost(amount, due, {
        ...rest,
        among: Math.min(among, people),
        stayId: stays[stay]?.id ?? null,
      }),
    );
    return aTrip(stays, costs, { people, leaveDays });
  });

const anyFund = fc.record({
  openingBalance: fc.oneof(
    anySignedAmount,
    anyAmount.map((amount) => amount * 4),
  ),
  openingDate: fc.integer({ min: -120, max: 1 }).map((days) => shiftDays(TODAY, days)),
  monthlySaving: orZero(fc.oneof(fc.nat(500_00), fc.constant(200_00))),
  savingDay: fc.oneof(fc.integer({ min: 1, max: 28 }), fc.constantFrom(1, 7, 8)),
  entries: fc.array(
    fc.tuple(anySignedAmount, anyDay).map((entry) => anEntry(...entry)),
    { maxLength: 3 },
  ),
});

const anyLeave = fc
  .record({
    annualDays: tenths(0, 400),
    earnedPerMonth: fc.constantFrom(0, 1.25, 2.083),
    yearStartMonth: fc.integer({ min: 1, max: 12 }),
    carriedOver: tenths(-50, 100),
    carryLimit: fc.constantFrom(0, 5.5, null),
    entries: fc.array(
      fc.tuple(tenths(-90, 30), anyDay).map((entry) => otherLeave(...entry)),
      { maxLength: 3 },
    ),
    yearsAgo: fc.nat(2),
  })
  .map(({ yearsAgo, ...leave }) => ({
    ...leave,
    carriedInto: leaveYearStart(TODAY, leave.yearStartMonth, -yearsAgo),
  }));

export const anyPlan = fc
  .record({
    currency: anyCurrency,
    fund: anyFund,
    leave: anyLeave,
    trips: fc.array(anyTrip, { maxLength: 4 }),
  })
  .map(aPlan);

import { expect, test } from "vitest";
import { aCost, aJulyTrip, aStay, aTrip, outlookOf } from "../../test/builders";
import { budgetsByCurrency, sharesByCurrency, uncostedPart } from "./own-part";

test("the uncosted part is the user's share of what is left of each budget", () => {
  const rome = aStay("2027-07-10", "2027-07-14", 800_00);
  const naples = aStay("2027-07-14", "2027-07-17", 200_00);
  const trip = aTrip([rome, naples], [aCost(500_00, "2027-07-10", { stayId: rome.id })], {
    people: 2,
  });
  expect(outlookOf({ trips: [trip] }).trips.map(({ stays }) => uncostedPart(stays))).toEqual([
    250_00,
  ]);
});

test("shares are summed in each currency, with none converted", () => {
  const trip = aJulyTrip(
    aCost(50_000, "2027-07-10", { currency: "JPY", among: 2 }),
    aCost(200_00, "2027-07-10"),
    aCost(1_000, "2027-07-10", { currency: "JPY" }),
  );
  expect(Object.fromEntries(sharesByCurrency(trip))).toEqual({ JPY: 26_000, GBP: 200_00 });
});

test("a stay with no budget adds no currency", () => {
  const trip = aTrip([
    aStay("2027-07-10", "2027-07-14"),
    aStay("2027-07-14", "2027-07-17", 80_000, "JPY"),
  ]);
  expect(budgetsByCurrency(trip)).toEqual([["JPY", 80_000]]);
});

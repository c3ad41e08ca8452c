import { expect, test } from "vitest";
import { aCost, aStay, aTrip, outlookOf } from "../../test/builders";
import type { Cost } from "../plan";
import { tripYears } from "./trip-years";

const tripOf = (start: string, end: string, leaveDays: number, cost: Partial<Cost> = {}) =>
  aTrip([aStay(start, end)], [aCost(300_00, start, cost)], { leaveDays });

test("a year sums the user's shares and leave of the trips that start in it", () => {
  const trips = [
    tripOf("2025-12-29", "2026-01-02", 5),
    tripOf("2026-03-02", "2026-03-03", 0.1, { among: 2 }),
    tripOf("2026-09-07", "2026-09-08", 0.2),
  ];
  expect(tripYears(outlookOf({ trips }).past)).toMatchObject([
    {
      year: "2026",
      share: 450_00,
      leaveDays: 0.3,
      trips: [{ trip: trips[2] }, { trip: trips[1] }],
    },
    { year: "2025", share: 300_00, leaveDays: 5 },
  ]);
});

test("a year has no total while one of its shares waits for a rate", () => {
  const trips = [
    tripOf("2026-03-02", "2026-03-03", 2, { currency: "EUR" }),
    tripOf("2026-09-07", "2026-09-08", 2),
  ];
  expect(tripYears(outlookOf({ trips, rates: null }).past)).toMatchObject([{ share: null }]);
});

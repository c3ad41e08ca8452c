import { expect, test } from "vitest";
import { aCost, aJulyTrip, anEntry, aStay, aTrip, outlookOf, TODAY } from "../../test/builders";

const row = ({ movement, balance, withBudgets }) => [movement.kind, balance, withBudgets];

test("on one day, money comes in before it goes out", () => {
  const day = "2027-02-01";
  const { comingUp } = outlookOf({
    fund: { entries: [anEntry(-10_00, day), anEntry(50_00, day)] },
    trips: [aTrip([aStay(day, day, 40_00)], [aCost(1200_00, day)])],
  }).fund;
  expect(comingUp[0].month).toBe(day);
  expect(comingUp[0].lines.map(row)).toEqual([
    ["saving", 1200_00, 1200_00],
    ["one-off", 1250_00, 1250_00],
    ["share", 50_00, 50_00],
    ["budget", 50_00, 10_00],
    ["one-off", 40_00, 0],
  ]);
});

test("overdue shares come first, oldest first, dated today", () => {
  const dues = [TODAY, "2027-01-05", "2026-11-01"];
  const { fund } = outlookOf({ trips: dues.map((due) => aJulyTrip(aCost(100_00, due))) });
  expect(fund.overdue).toMatchObject([
    { movement: { date: TODAY, cost: { due: "2026-11-01" } }, balance: 900_00 },
    { movement: { date: TODAY, cost: { due: "2027-01-05" } }, balance: 800_00 },
  ]);
  expect(fund.comingUp[0].lines.map(row)).toEqual([["share", 700_00, 700_00]]);
});

test("a share worth less than a penny is listed, so that it can be ticked", () => {
  const trips = [aJulyTrip(aCost(1, "2027-01-20", { currency: "INR" }))];
  expect(outlookOf({ trips }).fund.comingUp[0].lines.map(row)).toEqual([
    ["share", 1000_00, 1000_00],
  ]);
});

test("a saving of nothing is not listed", () => {
  expect(outlookOf({ fund: { monthlySaving: 0 } }).fund.comingUp).toEqual([]);
});

test("a past stay's budget counts, and invites an update, until one on or after its last day", () => {
  const trip = aTrip([aStay("2027-01-02", "2027-01-05", 300_00)]);
  const updatedOn = (openingDate) => outlookOf({ trips: [trip], fund: { openingDate } }).fund;
  expect(updatedOn("2027-01-04").fundOn(TODAY).withBudgets).toBe(700_00);
  expect(updatedOn("2027-01-04").endedSinceUpdate).toBe(trip);
  expect(updatedOn("2027-01-05").fundOn(TODAY).withBudgets).toBe(1000_00);
  expect(updatedOn("2027-01-05").endedSinceUpdate).toBeNull();
});

import { expect, test } from "vitest";
import { aStay, aTrip, otherLeave, outlookOf, TODAY } from "../../test/builders";

const away = (start, end, leaveDays = null) => aTrip([aStay(start, end)], [], { leaveDays });

test("a year lists its leave in date order and shows how it adds up", () => {
  const entries = [otherLeave(-2, "2027-06-01"), otherLeave(1, "2027-06-01")];
  const trips = [away("2027-08-07", "2027-08-21"), away("2027-01-04", "2027-01-08")];
  const { leave } = outlookOf({ trips, leave: { carriedOver: 3, carryLimit: 2, entries } });
  expect(leave.availableToday).toBe(18);
  expect(leave.thisYear.lines.map((line) => line.left)).toEqual([18, 19, 17, 7]);
  expect(leave.thisYear).toMatchObject({
    allowance: 20,
    carriedIn: 3,
    tripDays: 15,
    otherDays: -1,
  });
  expect(leave.thisYear).toMatchObject({ taken: 5, booked: 12, free: 7, carriedOut: 2, lost: 5 });
});

test("a number that the user set stays, even zero", () => {
  const [trip] = outlookOf({ trips: [away("2027-03-01", "2027-03-05", 0)] }).trips;
  expect(trip).toMatchObject({ leaveDays: 0, leaveAfter: 20 });
});

test.each([
  ["by its weekdays, to a half day", "2027-12-30", "2028-01-07", 5, [1.5, 3.5]],
  ["with a quarter rounded up", "2027-12-31", "2028-01-05", 1, [0.5, 0.5]],
  ["never with more than it has", "2027-12-20", "2028-01-03", 0.3, [0.3, 0]],
  ["but not with a later year of no weekdays", "2027-12-30", "2028-01-02", 2.2, [2.2, 0]],
  ["or when it has no weekdays at all", "2028-12-31", "2028-12-31", 1, [1, 0]],
  ["wholly to the later year after a weekend", "2028-12-30", "2029-01-03", null, [0, 3]],
])("a trip over the new year is shared %s", (_, start, end, days, parts) => {
  const { leave } = outlookOf({ trips: [away(start, end, days)] }, start);
  expect([0, 1].map((year) => leave.yearAhead(year).tripDays)).toEqual(parts);
});

test("the later part goes on the new year's first day", () => {
  const trips = [away("2027-12-29", "2028-01-07")];
  const available = (today) => outlookOf({ trips }, today).leave.availableToday;
  expect(["2027-12-28", "2027-12-29", "2028-01-01"].map(available)).toEqual([20, 17, 15]);
});

test.each([
  [0, [3, 0, 0]],
  [5, [3, 5, 5]],
  [null, [3, 23, 43]],
])("with a carry-over limit of %s, years start with %j", (carryLimit, carried) => {
  const { leave } = outlookOf({ leave: { carriedOver: 3, carryLimit } });
  expect([0, 1, 2].map((year) => leave.yearAhead(year).carriedIn)).toEqual(carried);
});

test("a deficit carries in full", () => {
  const { leave } = outlookOf({ trips: [away("2027-03-01", "2027-03-05", 26)] });
  expect(leave.thisYear).toMatchObject({ overbooked: 6, free: 0, lost: 0 });
  expect(leave.yearOn("2028-06-01")).toMatchObject({ carriedIn: -6, leftAtEnd: 14 });
});

test("leave not earned by the start warns, though the year ends above zero", () => {
  const trips = [away("2027-03-01", "2027-03-05"), away("2027-11-01", "2027-11-05")];
  const outlook = outlookOf({ trips, leave: { annualDays: 24, earnedPerMonth: 2 } });
  expect(outlook.leave.thisYear.lines.map((line) => line.notEarned)).toEqual([true, false]);
  expect(outlook.leave.thisYear).toMatchObject({ leftAtEnd: 14, notEarned: [{ left: -1 }] });
});

test("fractions leave no dust", () => {
  const entries = [otherLeave(0.1, TODAY), otherLeave(0.2, TODAY), otherLeave(-0.3, "2027-05-01")];
  const { leave } = outlookOf({ leave: { annualDays: 0, entries } });
  expect(leave.availableToday).toBe(0.3);
  expect(leave.thisYear).toMatchObject({ leftAtEnd: 0, overbooked: 0, notEarned: [] });
});

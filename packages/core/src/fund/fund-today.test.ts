import { expect, test } from "vitest";
import { aCost, aJulyTrip, anEntry, outlookOf, TODAY } from "../../test/builders";

test("the money that is there leaves out what is due, and the projection doesn't", () => {
  const { fund } = outlookOf({ trips: [aJulyTrip(aCost(600_00, TODAY))] });
  expect(fund).toMatchObject({ inFundToday: 1000_00, projectedToday: 400_00 });
});

test("a raised saving leaves the earlier ones as they were", () => {
  const raised = { monthlySaving: 400_00, savingAfter: "2027-06-15", savedEarlier: 5 * 200_00 };
  const { fund } = outlookOf({ fund: raised }, "2027-06-15");
  expect(fund).toMatchObject({ inFundToday: 2000_00, nextSaving: "2027-07-01" });
  expect(fund.fundOn("2027-07-01").balance).toBe(2400_00);
});

test("on a saving day the saving is in, and the next is a month away", () => {
  const { fund } = outlookOf({}, "2027-02-01");
  expect(fund).toMatchObject({ savedSinceUpdate: 200_00, nextSaving: "2027-03-01" });
});

test("a payment dated tomorrow by another time zone has gone, but a one-off has not", () => {
  const payment = anEntry(-600_00, "2027-01-08", "payment");
  const { fund } = outlookOf({ fund: { entries: [payment, anEntry(-50_00, "2027-01-08")] } });
  expect(fund).toMatchObject({ inFundToday: 400_00, entriesSinceUpdate: [payment] });
  expect(fund.fundOn("2027-01-08").balance).toBe(350_00);
});

test("an overpaid share gives nothing back", () => {
  const { fund } = outlookOf({ trips: [aJulyTrip(aCost(200_00, TODAY, { paid: 300_00 }))] });
  expect(fund.projectedToday).toBe(1000_00);
});

import { expect, test } from "vitest";
import { aCost, aJulyTrip, outlookOf, TODAY } from "../../test/builders";

const noticeOn = (today, currency) =>
  outlookOf({ trips: [aJulyTrip(aCost(100, TODAY, { currency }))] }, today).staleRatesFrom;

test("rates are stale at three days old, not two", () => {
  expect(noticeOn("2027-01-09", "EUR")).toBeNull();
  expect(noticeOn("2027-01-10", "EUR")).toBe(TODAY);
});

test("a plan in one currency doesn't mind old rates", () => {
  expect(noticeOn("2027-03-01", "GBP")).toBeNull();
});

import { expect, test } from "vitest";
import { aCost, aJulyTrip, outlookOf } from "../../test/builders";
import { tryAmounts } from "./try-amounts";

test("a trial saving leaves the savings made so far alone", () => {
  const tried = tryAmounts(outlookOf({}, "2027-06-15"), { monthlySaving: 400_00 });
  expect([tried.inFundToday, tried.fundOn("2027-07-01").balance]).toEqual([2000_00, 2400_00]);
});

test("a trial one-off after all else in the plan still has the savings before it", () => {
  const tried = tryAmounts(outlookOf(), { oneOff: { date: "2037-01-01", amount: -25_000_00 } });
  expect(tried.fundOn("2037-01-01").balance).toBe(0);
  expect(tried.verdict).toEqual({ kind: "covered", freeToSpend: 0 });
});

test("a trial reads no cost", () => {
  const { proxy, revoke } = Proxy.revocable(aCost(2800_00, "2027-07-10"), {});
  const outlook = outlookOf({ trips: [aJulyTrip(proxy)] });
  revoke();
  expect(tryAmounts(outlook, { monthlySaving: 299_00 }).verdict.kind).toBe("short");
  expect(tryAmounts(outlook, { monthlySaving: 300_00 }).verdict.kind).toBe("covered");
});

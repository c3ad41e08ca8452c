import { expect, test } from "vitest";
import { anEntry, aPlan, RATES, TODAY } from "../../test/builders";
import { convertFund } from "./convert-fund";

const { fund } = aPlan({ fund: { savedEarlier: 1_00, entries: [anEntry(-50_00, TODAY)] } });

test("a new home currency converts each amount by itself", () => {
  expect(convertFund(fund, "GBP", "JPY", RATES)).toMatchObject({
    openingBalance: 189_873,
    savedEarlier: 190,
    monthlySaving: 37_975,
    entries: [{ amount: -9494 }],
  });
});

test("it waits for rates", () => {
  expect(convertFund(fund, "GBP", "JPY", null)).toBeNull();
});

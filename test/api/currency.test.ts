import { CURRENCY_CODES, LIMITS, convert, convertFund } from "@leeway/core";
import fc from "fast-check";
import { beforeEach, expect, test } from "vitest";
import { sql } from "../support/database";
import { addCost, call, newPlanner, planOf, tick, untick } from "../support/plans";
import { clearRates, setRates } from "../support/rates";
import {
  expectRefusal,
  fundOf,
  repeated,
  saveOneOff,
  sharesOf,
  tripWith,
  updateBalance,
} from "./helpers";

beforeEach(() => setRates());

test("a new home currency converts the fund once, as the app's preview does", async () => {
  const { owner, trip_id } = await tripWith(0, { budget: 800_00 });
  await tick(owner, await addCost(owner, trip_id));
  await saveOneOff(owner, { amount: -123_45 });
  await call(owner, "change_saving", {
    monthly_saving: 333_33,
    saving_day: 1,
    today: "2055-04-02",
  });

  for (const currency of CURRENCY_CODES) {
    const { fund, profile, rates, trips } = await planOf(owner);
    await repeated(() => call(owner, "change_currency", { currency }));
    const converted = convertFund(fund, profile.currency, currency, rates);
    expect(await planOf(owner)).toMatchObject({ profile: { currency }, fund: converted, trips });
  }
});

test("a settled payment comes back in the new currency", async () => {
  await setRates({ GBP: "0.5", JPY: "100" });
  const { owner, trip_id } = await tripWith(0);
  const cost = await addCost(owner, trip_id);
  await tick(owner, cost);
  await updateBalance(owner, 400_00);
  await call(owner, "change_currency", { currency: "JPY" });
  await untick(owner, cost, 0, { came_back: true });
  expect(await fundOf(owner)).toBe(200_000);
});

test.each([{}, { EUR: "0.5", GBP: "0.25", JPY: "150", CHF: "2" }])(
  "the database converts exactly as core does, with rates changed by %j",
  async (changes) => {
    await setRates(changes);
    const { rates } = await planOf(await newPlanner());
    const code = fc.constantFrom(...CURRENCY_CODES);
    const amount = fc.oneof(fc.integer({ min: -99, max: 99 }), fc.nat(LIMITS.amount * 100));
    const cases = fc.sample(fc.tuple(amount, code, code), { seed: 2, numRuns: 5000 });
    const rows = await sql`
    select private.exchange((c ->> 0)::bigint, (c ->> 1)::currency_code, (c ->> 2)::currency_code)
    from jsonb_array_elements(${sql.json(cases)}) c`;
    expect(rows.map((row) => Number(row.exchange))).toEqual(cases.map((c) => convert(...c, rates)));
  },
);

test("with no rates, only what needs one is refused", async () => {
  await clearRates();
  const { owner, trip_id } = await tripWith(0);
  const foreign = await addCost(owner, trip_id, { currency: "JPY" });
  await expectRefusal(tick(owner, foreign), "no_rates");
  await expectRefusal(call(owner, "change_currency", { currency: "EUR" }), "no_rates");
  expect(await planOf(owner)).toMatchObject({ rates: null, profile: { currency: "GBP" } });
  expect(await sharesOf(owner, foreign)).toEqual([[0, 600_00, 0]]);

  await tick(owner, foreign, 0, { from_fund: false });
  await tick(owner, await addCost(owner, trip_id));
  expect(await fundOf(owner)).toBe(400_00);
});

test("a currency that would take an amount past the limit is refused", async () => {
  const user = await newPlanner({ opening_balance: LIMITS.amount * 100 });
  await expectRefusal(call(user, "change_currency", { currency: "JPY" }), "amount_limit");
});

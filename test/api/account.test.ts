import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { newAccount } from "../support/accounts";
import { sql } from "../support/database";
import { addTrip, call, invoke, newPlanner, onboard, planOf, TODAY } from "../support/plans";
import { RATES, setRates } from "../support/rates";
import { expectRefusal, repeated } from "./helpers";

test("there is no plan, and no write, before onboarding", async () => {
  const account = { ...(await newAccount()), today: TODAY };
  expect(await planOf(account)).toBeNull();
  await expectRefusal(addTrip(account), "no_plan");
  await expectRefusal(invoke(account, "join-trip", { code: "22222222" }), "no_plan");
});

test("onboarding makes a whole plan", async () => {
  await setRates();
  const user = await newPlanner({
    name: "  Planner ",
    opening_balance: -50_00,
    earned_per_month: 2.083,
    year_start_month: 4,
    carried_over: 3,
    already_taken: 2.5,
  });
  expect(await planOf(user)).toEqual({
    profile: { id: user.id, email: user.email, name: "Planner", currency: "GBP" },
    fund: {
      openingBalance: -50_00,
      openingDate: TODAY,
      monthlySaving: 200_00,
      savingDay: 1,
      savingAfter: TODAY,
      savedEarlier: 0,
      entries: [],
    },
    leave: {
      annualDays: 25,
      earnedPerMonth: 2.083,
      yearStartMonth: 4,
      carriedOver: 3,
      carriedInto: "2054-04-01",
      carryLimit: 0,
      entries: [{ id: expect.any(String), date: TODAY, days: -2.5, label: "Already taken" }],
    },
    trips: [],
    rates: { date: "2026-09-29", perDollar: RATES },
    friendToken: expect.stringMatching(/^[0-9a-f]{32}$/),
    friends: [],
    friendTrips: [],
  });
});

test("onboarding again leaves the plan as it is", async () => {
  const user = await newPlanner({ already_taken: 2 });
  const before = await planOf(user);
  await onboard(user, { already_taken: 2, currency: "JPY" });
  expect(await planOf(user)).toEqual(before);
});

test("a name is stored as it was typed", async () => {
  const user = await newPlanner();
  const name = `<b>"計画" 'x'; \\ 🌴`;
  await call(user, "rename_user", { name });
  expect((await planOf(user)).profile.name).toBe(name);
});

test("a device's token belongs to whoever registered it last", async () => {
  const [first, second] = [await newPlanner(), await newPlanner()];
  const push_token = randomUUID();
  const holders = () => sql`select user_id from device_tokens where push_token = ${push_token}`;
  await call(first, "register_device", { push_token, platform: "ios" });
  await repeated(() => call(second, "register_device", { push_token, platform: "ios" }));
  await call(first, "forget_device", { push_token });
  expect(await holders()).toEqual([{ user_id: second.id }]);
  await repeated(() => call(second, "forget_device", { push_token }));
  expect(await holders()).toEqual([]);
});

import { expect, test } from "../support/journey";
import { addCost, addTrip, newPlanner } from "../support/plans";
import { RATES } from "../support/rates";
import { button, expectFigure, now, press, today } from "../support/trip-screens";

/** Every account shares the server's snapshot, so this changes only what one browser receives. */
const receiveRates = (page, rates) =>
  page.route("**/rpc/get_plan", async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), rates } });
  });

test.afterEach(({ page }) => page.unrouteAll({ behavior: "ignoreErrors" }));

async function plannerOwingYen() {
  const planner = await newPlanner({ today });
  await addCost(planner, await addTrip(planner), { amount: 50_000, currency: "JPY" });
  return planner;
}

test("a cost in yen has no verdict until there are rates", async ({ page, openAs }) => {
  await receiveRates(page, null);
  await openAs(await plannerOwingYen(), { now });
  await expect(button(page, /^Rome Waiting for exchange rates/)).toContainText(
    "Your share JP¥50,000",
  );
  await press(page, /^Rome/);
  await expect(button(page, /^Hotel/)).toContainText("JP¥50,000");
  await expectFigure(page, "Fund on 7 Jun", "No rate yet");
  await expect(page.getByText(/Covered|Short by|£/)).toHaveCount(0);
});

for (const [age, date, notices] of [
  [2, "2027-03-08", []],
  [3, "2027-03-07", ["Converted with rates from 7 Mar"]],
]) {
  test(`rates that are ${age} days old ${notices.length ? "show their date" : "need no notice"}`, async ({
    page,
    openAs,
  }) => {
    await receiveRates(page, { date, perDollar: RATES });
    await openAs(await plannerOwingYen(), { now });
    await expect(button(page, /^Rome Covered/)).toContainText("Your share £239.84");
    await expect(page.getByText("rates from")).toHaveText(notices);
  });
}

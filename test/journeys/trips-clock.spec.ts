import { expect, test } from "../support/journey";
import { addTrip, newPlanner, planOf } from "../support/plans";
import { button, field, now, press, save, today } from "../support/trip-screens";

for (const timezoneId of ["America/Los_Angeles", "Pacific/Auckland"]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("1 August is 1 August in the form, the list and the database", async ({
      page,
      openAs,
    }) => {
      const planner = await newPlanner({ today });
      await openAs(planner, { path: "/new-trip", now });
      await save(page, { "Where to?": "Oslo", "First day": "2027-08-01" });
      await press(page, /^Oslo 1–8 Aug · 7 nights/);
      await expect(field(page, "First day")).toHaveValue("2027-08-01");
      await save(page);
      await press(page, "Back");
      await expect(button(page, /^Oslo/)).toContainText("1–8 Aug");
      const [{ stays }] = (await planOf(planner)).trips;
      expect(stays).toMatchObject([{ start: "2027-08-01", end: "2027-08-08" }]);
    });
  });
}

test.describe("the evening before a trip, in Los Angeles", () => {
  test.use({ timezoneId: "America/Los_Angeles" });

  test.beforeEach(async ({ openAs }) => {
    const planner = await newPlanner({ today: "2027-09-05", annual_days: 20 });
    await addTrip(planner, { start_date: "2027-09-06", end_date: "2027-09-10" });
    await openAs(planner, { now: "2027-09-05T20:00:00-07:00" });
  });

  async function expectLeaveToday(page, days) {
    await page.getByRole("tab", { name: "Balances" }).click();
    await page.getByRole("tab", { name: "Leave" }).click();
    await expect(page.getByRole("group", { name: `Available today: ${days}` })).toBeVisible();
  }

  test("at 20:00 it is still planned, with no leave deducted", async ({ page }) => {
    await expect(button(page, /^Rome/)).toContainText("Tomorrow");
    await expectLeaveToday(page, "20 days");
  });

  test("it begins at midnight with no restart", async ({ page }) => {
    await expect(button(page, /^Rome/)).toContainText("Tomorrow");
    await page.clock.fastForward("04:00:30");
    await expect(button(page, /^Rome/)).toContainText("Ongoing · day 1 of 5");
    await expectLeaveToday(page, "15 days");
  });
});

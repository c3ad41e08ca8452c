import { expect, test } from "../support/journey";
import { addTrip, newPlanner, tripOf } from "../support/plans";
import { choose, field, fill, now, onTrip, press, save, today } from "../support/trip-screens";

const ANYWHERE = [
  ["2,55", 2_55],
  ["1,659.84", 1659_84],
  ["1.659,84", 1659_84],
  ["1 659,84", 1659_84],
  ["£1,659.84", 1659_84],
];

for (const [locale, grouped, ambiguous] of [
  ["en-GB", "1,500", "1.500"],
  ["de-DE", "1.500", "1,500"],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test("amounts are read as they were meant, or refused with the cause", async ({
      page,
      openAs,
    }) => {
      const planner = await newPlanner({ today });
      const tripId = await addTrip(planner);
      await openAs(planner, onTrip(tripId));
      const meant = Object.fromEntries([...ANYWHERE, [grouped, 1500_00]]);
      for (const typed of Object.keys(meant)) {
        await press(page, "Add cost");
        await save(page, { "What is it for?": typed, Amount: typed });
      }
      const { costs } = await tripOf(planner, tripId);
      expect(Object.fromEntries(costs.map(({ label, amount }) => [label, amount]))).toEqual(meant);

      await press(page, "Add cost");
      await fill(page, { "What is it for?": "Ryokan", Amount: ambiguous });
      await press(page, "Save");
      await expect(page.getByRole("alert")).toContainText("Use at most two decimals");
      await expect(field(page, "Amount")).toHaveValue(ambiguous);
      await fill(page, { Amount: "10.5" });
      await choose(page, "Currency", "JPY");
      await expect(page.getByRole("alert")).toHaveText("Yen has no decimals. Enter whole yen.");
    });
  });
}

test("bad input gets a sentence for each field, and stays as typed", async ({ page, openAs }) => {
  await openAs(await newPlanner({ today }), { path: "/new-trip", now });
  await press(page, "Save");
  const alerts = page.getByRole("alert");
  await expect(alerts).toHaveText(["Enter a place.", "Choose a date.", "Choose a date."]);

  const typed = {
    "Where to?": "x".repeat(81),
    "First day": "2027-06-07",
    "Last day": "2027-06-06",
    Budget: "1000000000",
    "Leave days": "a few",
  };
  await press(page, /^Photo, title and leave/);
  await fill(page, typed);
  await press(page, "Save");
  await expect(alerts).toHaveText([
    "Use at most 80 characters. This has 81.",
    "The last day can’t be before the first.",
    "The largest amount is 999,999,999.",
    "Enter the days in figures, like 2.5.",
  ]);
  for (const [label, value] of Object.entries(typed))
    await expect(field(page, label)).toHaveValue(value);

  await fill(page, {
    "Where to?": "x".repeat(80),
    "Last day": "2028-06-07",
    Budget: "",
    "Leave days": "0",
  });
  await expect(alerts).toHaveText(["A trip can last at most 366 days."]);
  await save(page, { "Last day": "2028-06-06" });
  await expect(page.getByRole("heading", { name: "x".repeat(60), exact: true })).toBeVisible();
});

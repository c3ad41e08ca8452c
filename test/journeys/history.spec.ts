import { expect, expectAccessible, test } from "../support/journey";
import { returnOn, rowOf } from "../support/leave-screens";
import { addCost, addTrip, join, newPlanner } from "../support/plans";
import { button, now, press, today } from "../support/trip-screens";
import { chooseBuiltIn, expectCover, photoSheet } from "./photo-helpers";

const onHistory = { path: "/history", now };

test("past trips stand newest first by year, with share and leave", async ({ page, openAs }) => {
  const planner = await newPlanner({ today });
  const companion = await newPlanner({ today, name: "Companion" });
  for (const [title, start_date, end_date, amount] of [
    ["Lisbon", "2026-05-04", "2026-05-06", 300_00],
    ["Skiing", "2027-02-01", "2027-02-05", 900_00],
    ["Kyoto", "2026-10-05", "2026-10-14", 4001_00],
    ["Under way", "2027-03-08", today, 100_00],
  ] as const) {
    const tripId = await addTrip(planner, { title, start_date, end_date });
    await join(companion, planner, tripId);
    await addCost(planner, tripId, { amount });
  }
  await openAs(planner, onHistory);
  await expect(page.getByRole("main")).toContainText(
    [
      "2027Trips1Your share£450Leave used5 days",
      "Skiing1–5 Feb · 5 days of leaveYour share £450",
      "4 nights",
      "2026Trips2Your share£2,150.50Leave used11 days",
      "Kyoto5–14 Oct · 8 days of leaveYour share £2,000.50",
      "9 nights",
      "Lisbon4–6 May · 3 days of leaveYour share £150",
      "2 nights",
    ].join(""),
  );
  await expect(rowOf(page, "Under way")).toBeHidden();
  await expectAccessible(page);
});

test("History is empty until the day after a trip ends", async ({ page, openAs }) => {
  const planner = await newPlanner({ today });
  await addTrip(planner, { start_date: "2027-03-08", end_date: today });
  await openAs(planner, onHistory);
  await expect(page.getByText("No past trips yet")).toBeVisible();
  await expectAccessible(page);
  await press(page, "Go to Trips");
  await expect(rowOf(page, "Rome")).toContainText("day 3 of 3");

  await returnOn(page, "2027-03-11");
  await expect(rowOf(page, "Rome")).toBeHidden();
  await page.getByRole("tab", { name: "History" }).click();
  await expect(rowOf(page, "Rome")).toContainText("8–10 Mar · 3 days of leave");
});

test("a trip opened from History changes only its photo", async ({ page, openAs }) => {
  const planner = await newPlanner({ today });
  const dates = { start_date: "2027-02-01", end_date: "2027-02-05" };
  await addCost(planner, await addTrip(planner, { ...dates, stock_photo_key: "tea-hills" }));
  await openAs(planner, onHistory);
  await rowOf(page, "Rome").click();
  await expect(rowOf(page, "Hotel")).toBeVisible();
  await expect(button(page, /^(Edit|Add|Invite)/).or(page.getByRole("checkbox"))).toHaveCount(0);

  await press(page, "Change photo");
  await chooseBuiltIn(page, "Ski slope");
  await expect(photoSheet(page)).toBeHidden();
  await press(page, "Back");
  await expectCover(rowOf(page, "Rome"), "ski-slope");
});

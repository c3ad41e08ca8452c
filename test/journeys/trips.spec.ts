import { expect, expectAccessible, test } from "../support/journey";
import { addCost, addTrip, newPlanner, planOf, tripOf } from "../support/plans";
import {
  answer,
  button,
  dialog,
  field,
  fill,
  now,
  onTrip,
  press,
  save,
  today,
} from "../support/trip-screens";

test("check 4: a trip from Monday to the next Wednesday takes 8 days of leave", async ({
  page,
  openAs,
}) => {
  const planner = await newPlanner({ today });
  await openAs(planner, { now });
  await expect(page.getByText("Plan your first trip")).toBeVisible();
  await expectAccessible(page);

  await press(page, "Plan a trip");
  await fill(page, { "Where to?": "Lisbon", "First day": "2027-06-07", Budget: "1200" });
  await expect(field(page, "Last day")).toHaveValue("2027-06-14");
  await fill(page, { "Last day": "2027-06-16" });
  await expect(page.getByText("Takes 8 days of leave")).toBeVisible();
  await expectAccessible(page);
  await save(page);

  await expect(page.getByRole("heading", { name: "Lisbon" })).toBeVisible();
  await expect(page.getByText("7–16 Jun 2027 · 8 days of leave")).toBeVisible();
  await press(page, "Back");
  await expect(button(page, /^Lisbon/)).toHaveAccessibleName(
    "Lisbon Covered 7–16 Jun · 8 days of leave Budget £1,200 In 3 months",
  );
  await expectAccessible(page);
  expect((await planOf(planner)).trips).toMatchObject([{ leaveDays: null, stockPhotoKey: null }]);
});

test("a new trip takes its own title, leave days and cover", async ({ page, openAs }) => {
  const planner = await newPlanner({ today });
  await openAs(planner, { path: "/new-trip", now });
  await press(page, /^Photo, title and leave/);
  await fill(page, { "Where to?": "Lisbon", "Leave days": "2,5", Title: "Birthday" });
  await page.getByRole("radio").nth(1).click();
  await save(page, { "First day": "2027-06-07" });
  expect((await planOf(planner)).trips).toMatchObject([
    { title: "Birthday", leaveDays: 2.5, stockPhotoKey: expect.any(String) },
  ]);
});

test("a new trip's optional fields stay expanded while one is invalid", async ({
  page,
  openAs,
}) => {
  await openAs(await newPlanner({ today }), { path: "/new-trip", now });
  await press(page, /^Photo, title and leave/);
  await fill(page, { "Leave days": "a few" });
  await press(page, /^Photo, title and leave/);
  await expect(page.getByRole("alert")).toHaveText("Enter the days in figures, like 2.5.");
});

test("a new trip's optional fields are saved after they are collapsed", async ({
  page,
  openAs,
}) => {
  const planner = await newPlanner({ today });
  await openAs(planner, { path: "/new-trip", now });
  await press(page, /^Photo, title and leave/);
  await fill(page, { Title: "Birthday", "Leave days": "3" });
  await press(page, /^Photo, title and leave/);
  await expect(field(page, "Title")).toBeHidden();
  await save(page, { "Where to?": "Lisbon", "First day": "2027-06-07" });
  expect((await planOf(planner)).trips).toMatchObject([{ title: "Birthday", leaveDays: 3 }]);
});

test("the owner renames a trip, sets its leave and goes back to the dates", async ({
  page,
  openAs,
}) => {
  const planner = await newPlanner({ today });
  const tripId = await addTrip(planner, { stock_photo_key: "tea-hills" });
  await openAs(planner, onTrip(tripId));
  await press(page, "Edit trip");
  await expect(field(page, "Leave days")).toHaveValue("5");
  await expectAccessible(page);
  await save(page, { Title: "Italy", "Leave days": "27" });
  await expect(page.getByRole("heading", { name: "Italy" })).toBeVisible();
  await expect(page.getByText("2 days of leave not earned yet").last()).toBeVisible();

  await press(page, "Edit trip");
  await press(page, "Follow the dates: 5 days");
  await save(page);
  expect(await tripOf(planner, tripId)).toMatchObject({
    leaveDays: null,
    stockPhotoKey: "tea-hills",
  });
});

test("a sheet under another sheet is hidden from screen readers", async ({ page, openAs }) => {
  await openAs(await newPlanner({ today }), { path: "/new-trip", now });
  await press(page, "Currency: GBP");
  await expect(dialog(page, "Currency")).toBeVisible();
  await expect(button(page, "Save")).toHaveCount(0);
  await expectAccessible(page);
});

test("deleting a trip asks first, and never calls it missing", async ({ page, openAs }) => {
  const planner = await newPlanner({ today });
  const tripId = await addTrip(planner);
  await openAs(planner, { now });
  await press(page, /^Rome/);
  await press(page, "Edit trip");
  await press(page, "Delete");
  await answer(page, "Delete Rome?", "Cancel");
  expect((await planOf(planner)).trips).toHaveLength(1);

  await failIfShown(page, "no longer");
  await press(page, "Delete");
  await answer(page, "Delete Rome?", "Delete");
  await expect(page.getByText("Plan your first trip")).toBeVisible();
  expect((await planOf(planner)).trips).toEqual([]);

  await page.goto(`/trip/${tripId}`);
  await expect(page.getByText("This trip is no longer here")).toBeVisible();
  await page.goto(`/edit-stay?tripId=${tripId}`);
  await expect(page.getByText("This trip has been deleted")).toBeVisible();
});

test("dates in the past are confirmed, and the past trip can be deleted", async ({
  page,
  openAs,
}) => {
  const planner = await newPlanner({ today });
  await openAs(planner, { path: "/new-trip", now });
  await fill(page, { "Where to?": "Lisbon", "First day": "2026-06-07" });
  await press(page, "Save");
  await answer(page, "These dates are in the past", "Cancel");
  expect((await planOf(planner)).trips).toEqual([]);

  await press(page, "Save");
  await answer(page, "These dates are in the past", "Save as a past trip");
  await expect(page.getByText("Past trip", { exact: true })).toBeVisible();
  await failIfShown(page, "no longer");
  await press(page, "Delete trip");
  await answer(page, "Delete Lisbon?", "Delete");
  await expect(page.getByText("Plan your first trip")).toBeVisible();
});

test("a past trip is read-only except for its photo", async ({ page, openAs }) => {
  const planner = await newPlanner({ today });
  const tripId = await addTrip(planner, { start_date: "2027-02-01", end_date: "2027-02-05" });
  await addCost(planner, tripId);
  await openAs(planner, onTrip(tripId));
  await expect(button(page, "Change photo")).toBeEnabled();
  await expect(button(page, /^(Edit trip|Add stay|Add cost|Rome)/)).toHaveCount(0);
  await press(page, /^Hotel/);
  await expect(dialog(page, "Hotel")).toContainText("Not paid");
  await expect(page.getByRole("checkbox")).toHaveCount(0);

  await page.goto(`/edit-trip?tripId=${tripId}`);
  await expect(page.getByText("This trip is over, so only its photo can change.")).toBeVisible();
});

/** Catches words that show for a single frame, since a console error fails the test. */
const failIfShown = (page, words) =>
  page.evaluate((text) => {
    const check = () => document.body.innerText.includes(text) && console.error(`Saw "${text}"`);
    new MutationObserver(check).observe(document.body, { childList: true, subtree: true });
  }, words);

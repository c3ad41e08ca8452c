import { expect, expectAccessible, test } from "../support/journey";
import { expectDays, returnOn, rowOf } from "../support/leave-screens";
import { addTrip, newPlanner, planOf, tripOf } from "../support/plans";
import { fill, press, save } from "../support/trip-screens";

const today = "2027-01-07";
const onLeave = { path: "/balances?view=leave", now: `${today}T09:00:00Z` };

test("a trip's days can be set, and follow the dates again, until it is over", async ({
  page,
  openAs,
}) => {
  const planner = await newPlanner({ today });
  const tripId = await addTrip(planner);
  await openAs(planner, onLeave);

  await rowOf(page, "Rome").click();
  await save(page);
  expect((await tripOf(planner, tripId)).leaveDays).toBeNull();

  await rowOf(page, "Rome").click();
  await fill(page, { "Leave days": "3,5" });
  await expectAccessible(page);
  await save(page);
  await expectDays(page, "Left on 31 Dec: 21.5 days");

  await rowOf(page, "Rome").click();
  await press(page, "Follow the dates: 5 days");
  await save(page);
  await expectDays(page, "Left on 31 Dec: 20 days");
  expect((await tripOf(planner, tripId)).leaveDays).toBeNull();

  await returnOn(page, "2027-06-12");
  await expectDays(page, "Available today: 20 days");
  await expect(page.getByText("Rome")).toBeVisible();
  await expect(rowOf(page, "Rome")).toHaveCount(0);
});

test("other leave is added, edited and removed", async ({ page, openAs }) => {
  const planner = await newPlanner({ today });
  await openAs(planner, onLeave);

  await press(page, "Add other leave");
  await fill(page, { Days: "0", Date: "2026-12-31" });
  await press(page, "Save");
  await expect(page.getByText("Enter more than zero days.")).toBeVisible();
  await expect(page.getByText("This leave year began on 1 Jan 2027.")).toBeVisible();
  await expectAccessible(page);
  await save(page, { Days: "2", Date: "2027-03-01", "What it’s for": "Moving house" });
  await expectDays(page, "Available today: 25 days");
  await expectDays(page, "Left on 31 Dec: 23 days");

  await rowOf(page, "Moving house 1 Mar 2 days 23 left").click();
  await page.getByRole("radio", { name: "Gained" }).click();
  await save(page, { Date: today });
  await expectDays(page, "Available today: 27 days");

  await rowOf(page, "Moving house").click();
  await press(page, "Delete");
  await expect(page.getByText("You lose the 2 days that it added.")).toBeVisible();
  await press(page, "Delete");
  await expectDays(page, "Available today: 25 days");
  expect((await planOf(planner)).leave.entries).toEqual([]);
});

test("a link to leave that is gone says so", async ({ page, openAs }) => {
  await openAs(await newPlanner({ today }), { ...onLeave, path: "/edit-other-leave?entryId=gone" });
  await expect(page.getByText("This leave has been deleted.")).toBeVisible();
  await page.goto("/edit-leave-days?tripId=gone");
  await expect(page.getByText("This trip has been deleted")).toBeVisible();
});

test("other leave added from a later year defaults to that year", async ({ page, openAs }) => {
  await openAs(await newPlanner({ today }), onLeave);
  await press(page, "Later leave year");
  await press(page, "Add other leave");
  await save(page);
  await expect(rowOf(page, "Time off 1 Jan 2028")).toBeVisible();
});

test("the lost-days warning opens the carry-over setting", async ({ page, openAs }) => {
  await openAs(await newPlanner({ today }), onLeave);
  const warning = page.getByText("25 days will be lost");
  await expect(warning).toBeVisible();
  await press(page, "Set a carry-over limit");
  await page.getByRole("radio", { name: "All", exact: true }).click();
  await save(page);
  await expect(warning).toBeHidden();
});

test("typing straight after a tap on a trip replaces its days", async ({ page, openAs }) => {
  const planner = await newPlanner({ today });
  await addTrip(planner);
  await openAs(planner, onLeave);
  await rowOf(page, "Rome").click();
  await expect.poll(() => page.evaluate("String(getSelection())")).toBe("5");
  await page.keyboard.type("3");
  await save(page);
  await expectDays(page, "Left on 31 Dec: 22 days");
});

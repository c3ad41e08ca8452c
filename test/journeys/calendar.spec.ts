import { expect, expectAccessible, test } from "../support/journey";
import { returnOn, rowOf } from "../support/leave-screens";
import { addTrip, newPlanner } from "../support/plans";
import { button, dialog, now, press, today } from "../support/trip-screens";
import { coloursOn, placeOf, tapDay, withBars, yearGrid } from "./calendar-helpers";

const onCalendar = { path: "/calendar", now };

async function plannerWith(trips: Record<string, [string, string]>) {
  const planner = await newPlanner({ today });
  for (const [title, [start_date, end_date]] of Object.entries(trips))
    await addTrip(planner, { title, start_date, end_date });
  return planner;
}

const heading = (page, name) => page.getByRole("heading", { name, exact: true });

async function expectOpened(page, title) {
  await expect(heading(page, title)).toBeVisible();
  await press(page, "Back");
  await expect(yearGrid(page)).toBeVisible();
}

async function expectToday(page, date) {
  const mark = (await yearGrid(page).locator("circle").boundingBox())!;
  const { x, y } = await placeOf(page, date);
  expect(Math.hypot(mark.x + mark.width / 2 - x, mark.y + mark.height / 2 - y)).toBeLessThan(2);
}

test("today is marked, and the calendar follows it into a new year", async ({ page, openAs }) => {
  await openAs(await plannerWith({}), onCalendar);
  await expectToday(page, "10 Mar");
  await returnOn(page, "2028-02-29");
  await expect(heading(page, "2028")).toBeVisible();
  await expectToday(page, "29 Feb");
  await press(page, "Previous year");
  await expect(yearGrid(page).locator("circle")).toHaveCount(0);
});

test("an empty year offers to plan a trip, unless it is over", async ({ page, openAs }) => {
  await openAs(await plannerWith({}), onCalendar);
  await press(page, "Previous year");
  await expect(page.getByText("No trips in 2026")).toBeVisible();
  await expect(button(page, "Plan a trip")).toBeHidden();
  await press(page, "Next year");
  await expectAccessible(page);
  await press(page, "Plan a trip");
  await expect(dialog(page, "New trip")).toBeVisible();
});

test("bars cross weeks, months and years, and arrows change the year", async ({ page, openAs }) => {
  const planner = await plannerWith({
    Rome: ["2027-04-24", "2027-05-04"],
    Lapland: ["2027-12-30", "2028-01-03"],
  });
  await openAs(planner, onCalendar);
  const away = ["24 Apr", "25 Apr", "26 Apr", "30 Apr", "1 May", "4 May", "30 Dec", "31 Dec"];
  expect(await withBars(page, "1 Jan", "23 Apr", "5 May", "29 Dec", ...away)).toEqual(away);
  expect(await coloursOn(page, "4 May")).toEqual(await coloursOn(page, "24 Apr"));
  await expectAccessible(page);

  await press(page, "Next year");
  await expect(yearGrid(page)).toHaveAccessibleName(/of 2028, with 1 trip,/);
  expect(await withBars(page, "1 Jan", "3 Jan", "4 Jan", ...away)).toEqual(["1 Jan", "3 Jan"]);
  await expect(rowOf(page, "(Rome|Lapland)")).toHaveText(["Lapland30 Dec 2027 – 3 Jan 2028"]);
});

test("overlapping trips both show, and a tap opens the nearer", async ({ page, openAs }) => {
  const planner = await plannerWith({
    Rome: ["2027-06-07", "2027-06-11"],
    Wedding: ["2027-06-09", "2027-06-13"],
  });
  await openAs(planner, onCalendar);
  const both = [...(await coloursOn(page, "8 Jun")), ...(await coloursOn(page, "12 Jun"))];
  expect(both).toHaveLength(2);
  expect(await coloursOn(page, "10 Jun")).toEqual(both);
  await tapDay(page, "10 Jun", -4);
  await expectOpened(page, "Rome");
  await tapDay(page, "10 Jun", 4);
  await expectOpened(page, "Wedding");
});

test("a tap near a bar opens its trip, and one far from any does not", async ({ page, openAs }) => {
  await openAs(await plannerWith({ Bath: ["2027-07-14", "2027-07-14"] }), onCalendar);
  for (const beside of ["15 Jul", "7 Jul"]) {
    await tapDay(page, beside);
    await expectOpened(page, "Bath");
  }
  await tapDay(page, "15 Feb");
  await press(page, "Next year");
  await expect(page).toHaveURL("/calendar");
});

test("a keyboard and a screen reader reach each trip in the list", async ({ page, openAs }) => {
  const planner = await plannerWith({
    Rome: ["2027-06-07", "2027-06-11"],
    Skiing: ["2027-02-01", "2027-02-05"],
  });
  await openAs(planner, onCalendar);
  await expect(yearGrid(page)).toHaveAccessibleName(
    "The months of 2027, with 2 trips, listed below",
  );
  await button(page, "Next year").focus();
  for (const name of ["Skiing 1–5 Feb", "Rome 7–11 Jun"]) {
    await page.keyboard.press("Tab");
    await expect(button(page, name)).toBeFocused();
  }
  await page.keyboard.press("Enter");
  await expectOpened(page, "Rome");
});

for (const [locale, weekday, first, last] of [
  ["en-GB", "Monday", "8 Mar", "14 Mar"],
  ["en-US", "Sunday", "7 Mar", "13 Mar"],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test(`weeks start on ${weekday}`, async ({ page, openAs }) => {
      await openAs(await plannerWith({}), onCalendar);
      const [start, end] = [await placeOf(page, first), await placeOf(page, last)];
      expect(start.y).toBe(end.y);
      expect(start.x).toBeLessThan(end.x);
    });
  });
}

for (const timezoneId of ["America/Los_Angeles", "Pacific/Auckland"]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test("a stay from 1 August is drawn from 1 August", async ({ page, openAs }) => {
      await openAs(await plannerWith({ Rome: ["2027-08-01", "2027-08-03"] }), onCalendar);
      expect(await withBars(page, "31 Jul", "1 Aug", "3 Aug", "4 Aug")).toEqual(["1 Aug", "3 Aug"]);
      await expect(button(page, "Rome 1–3 Aug")).toBeVisible();
    });
  });
}

import { newAccount } from "../support/accounts";
import { expect, expectAccessible, test } from "../support/journey";
import { planOf } from "../support/plans";

const today = "2027-09-10";
const now = `${today}T09:00:00Z`;
const start = (page) => page.getByRole("button", { name: "Start planning" }).click();

test("check 1: a new account finishes onboarding and is asked to plan a trip", async ({
  page,
  openAs,
}) => {
  const account = await newAccount();
  await openAs(account, { now });
  await page.getByLabel("Your name").fill(" Planner ");
  await page.getByLabel("In the fund today").fill("£1,659.84");
  await page.getByLabel("Monthly saving").fill("200");
  await page.getByRole("button", { name: "Saving day" }).click();
  await expectAccessible(page);
  await page.getByRole("radio", { name: "25th" }).click();
  await expect(page.getByText(/Next on 25 Sep/)).toBeVisible();
  await page.getByLabel("Carried over").fill("2,5");
  await page.getByLabel("Already taken this year").fill("21");
  await expectAccessible(page);
  await start(page);

  await expect(page.getByRole("heading", { name: "Plan your first trip" })).toBeVisible();
  expect(await planOf({ ...account, today })).toMatchObject({
    profile: { name: "Planner", currency: "GBP" },
    fund: { openingBalance: 1659_84, openingDate: today, monthlySaving: 200_00, savingDay: 25 },
    leave: { annualDays: 25, earnedPerMonth: 0, carriedOver: 2.5, entries: [{ days: -21 }] },
  });
});

test("bad figures get a sentence each, and stay as typed", async ({ page, openAs }) => {
  await openAs(await newAccount(), { now });
  await page.getByLabel("In the fund today").fill("1.500");
  await page.getByLabel("Monthly saving").fill("-5");
  await page.getByLabel("Leave a year").fill("400");
  await start(page);
  await expect(page.getByRole("alert")).toHaveText([
    "Enter the name that others will see.",
    "Use at most two decimals, like 1250.50.",
    "This amount can’t be below zero.",
    "The most is 365 days.",
  ]);
  await expect(page.getByLabel("In the fund today")).toHaveValue("1.500");
});

test.describe("in Germany", () => {
  test.use({ locale: "de-DE" });

  test("defaults follow the locale, and a monthly rate follows the year's days", async ({
    page,
    openAs,
  }) => {
    const account = await newAccount();
    await openAs(account, { now });
    await page.getByLabel("Your name").fill("Planner");
    await page.getByLabel("In the fund today").fill("1.500");
    await page.getByRole("radio", { name: "Monthly" }).click();
    await expect(page.getByLabel("Earned each month")).toHaveValue("2,5");

    await page.getByLabel("Leave a year").fill("27");
    await expect(page.getByText("Twelve months at this rate make 30 days, not 27.")).toBeVisible();
    await page.getByRole("button", { name: "Use 2,25 a month" }).click();
    await start(page);

    await expect(page.getByRole("tab", { name: "Trips" })).toBeVisible();
    expect(await planOf({ ...account, today })).toMatchObject({
      profile: { currency: "EUR" },
      fund: { openingBalance: 1500_00 },
      leave: { annualDays: 27, earnedPerMonth: 2.25 },
    });
  });
});

test("onboarding opens with the name field focused", async ({ page, openAs }) => {
  await openAs(await newAccount(), { now });
  await expect(page.getByLabel("Your name")).toBeFocused();
});

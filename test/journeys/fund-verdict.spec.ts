import { expect, expectAccessible, test } from "../support/journey";
import { addCost, addTrip, join, newPlanner, planOf } from "../support/plans";
import { setRates } from "../support/rates";
import { balancesOn, button, plannerWithHotel, readout, today } from "./fund-helpers";

test("with no trips, Balances shows the fund, switches to leave and invites a trip", async ({
  page,
  openAs,
}) => {
  await openAs(await newPlanner({ today }), balancesOn());
  await expect(readout(page)).toHaveText(/£1,000.*Updated 7 Jan · \+£200 on 1 Feb/);
  await expectAccessible(page);

  await page.getByRole("tab", { name: "Leave" }).click();
  await expect(page.getByText("Available today")).toBeVisible();
  await page.getByRole("tab", { name: "Fund" }).click();
  await button(page, "Plan a trip").click();
  await expect(page).toHaveURL("/new-trip");
});

test("the fix covers a short trip in one tap, and can be undone", async ({ page, openAs }) => {
  const { planner } = await plannerWithHotel(2400_00);
  await openAs(planner, balancesOn());
  await expect(
    page.getByText("Save £80 more a month from 1 Feb and every trip is covered."),
  ).toBeVisible();
  await expect(button(page, /^Rome −£400 Starts 7 Jun back above zero 1 Aug/)).toBeVisible();
  await expectAccessible(page);

  await button(page, "Save £280 a month").click();
  await expect(page.getByText("Every trip is covered", { exact: true })).toBeVisible();
  expect((await planOf(planner)).fund.monthlySaving).toBe(280_00);

  await button(page, "Undo").click();
  await expect(page.getByText("Rome is short by £400")).toBeVisible();
});

test("a one-off in the fix opens its form, filled in", async ({ page, openAs }) => {
  await openAs((await plannerWithHotel(1300_00, "2027-01-20")).planner, balancesOn());
  await expect(page.getByText("£300 gap on 20 Jan, when Hotel is due")).toBeVisible();

  await button(page, "Pay in £300").click();
  await expect(page.getByLabel("Amount")).toHaveValue("300");
  await expect(page.getByLabel("Date", { exact: true })).toHaveValue("2027-01-20");
  await button(page, "Save").click();
  await expect(page.getByText("Every trip is covered", { exact: true })).toBeVisible();
  await expect(button(page, "Top-up One-off · 20 Jan +£300 £1,300")).toBeVisible();
});

test("a budget's gap can be traced, and only its owner may add it as a cost", async ({
  page,
  openAs,
  openAnother,
}) => {
  const [owner, member] = [
    await newPlanner({ today }),
    await newPlanner({ today, name: "Member" }),
  ];
  await join(member, owner, await addTrip(owner, { budget: 5000_00 }));
  const gap = "£500 gap on 7 Jun, if you spend the whole budget for Rome";

  const memberPage = await openAnother(member, balancesOn());
  await expect(memberPage.getByText(gap)).toBeVisible();
  await expect(button(memberPage, "Add as a cost")).toBeHidden();

  await openAs(owner, balancesOn());
  await expect(page.getByText("With full budgets")).toBeVisible();
  await expect(
    button(page, "Rest of the budget Rome · 7 Jun · £5,000 in all −£500 with budgets −£2,500"),
  ).toBeVisible();
  await expect(page.getByRole("main")).toContainText("1 Jul−£300 with budgets+£200£2,200");
  await button(page, "Add as a cost").click();
  await expect(page.getByLabel("Amount")).toHaveValue("5000");
});

test("old rates are dated, and with none there is no verdict", async ({ page, openAs }) => {
  const planner = await newPlanner({ today });
  await setRates();
  await addCost(planner, await addTrip(planner), { currency: "EUR", due_date: "2027-01-20" });
  await openAs(planner, balancesOn());
  await expect(page.getByText(/rates from 29 Sept? 2026/)).toBeVisible();
  await expect(button(page, "Hotel Rome · 20 Jan · €600 −£514.91 £485.09")).toBeVisible();
  await expect(page.getByText("£485.09 is free to spend today")).toBeVisible();

  // Every journey shares the table of rates, so they are taken out of this one's reply.
  await page.route("**/rpc/get_plan", async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), rates: null } });
  });
  await page.reload();
  await expect(page.getByText("Waiting for exchange rates")).toBeVisible();
  await expect(button(page, "Hotel Rome · 20 Jan −€600")).toBeVisible();
  await expect(page.getByText("covered")).toBeHidden();
});

import { expect, expectAccessible, test } from "../support/journey";
import { newPlanner, planOf } from "../support/plans";
import { balancesOn, button, fingerOn, plannerWithHotel, readout, today } from "./fund-helpers";

test("the chart and verdicts follow a slider, and cancelling saves nothing", async ({
  page,
  openAs,
}) => {
  const { planner } = await plannerWithHotel(2400_00);
  await openAs(planner, balancesOn());
  await button(page, "Try amounts").click();
  const result = readout(page, "With these amounts");
  await expect(result).toContainText("−£400Short on 7 Jun, for Rome");
  await expect(button(page, "Apply")).toBeDisabled();
  await expectAccessible(page);

  const slider = page.getByRole("slider", { name: "Monthly saving" });
  const box = (await slider.boundingBox())!;
  const finger = await fingerOn(page, box.x + box.width * 0.37, box.y + box.height / 2);
  await finger.moveBy(box.width * 0.63, 0);
  await expect(page.getByRole("textbox", { name: "Monthly saving" })).toHaveValue("560");
  await expect(result).toContainText("£1,000Free to spend, with every trip covered");
  await expect(button(page, "Open Rome")).toBeInViewport();
  await expect(page.getByRole("heading", { name: "Shortfalls" })).toBeHidden();
  expect(await slider.boundingBox()).toEqual(box);
  await finger.lift();

  await button(page, "Cancel").click();
  await expect(page.getByText("Rome is short by £400")).toBeVisible();
  expect((await planOf(planner)).fund.monthlySaving).toBe(200_00);
});

test("typed amounts apply once, though a reply is lost, and can be undone", async ({
  page,
  openAs,
  errors,
}) => {
  const { planner } = await plannerWithHotel(2400_00);
  await openAs(planner, balancesOn());
  await button(page, "Try amounts").click();
  const result = readout(page, "With these amounts");
  const saving = page.getByRole("textbox", { name: "Monthly saving" });

  await saving.fill("lots");
  await expect(page.getByRole("alert")).toContainText("Enter an amount in figures");
  await saving.fill("210,50");
  await page.getByRole("textbox", { name: "One-off", exact: true }).fill("100");
  await page.getByLabel("Date of the one-off").fill("2027-06-08");
  await expect(result).toContainText("−£347.50");
  await page.getByLabel("Date of the one-off").fill("2027-06-07");
  await expect(result).toContainText("−£247.50");

  errors.allow(/save_one_off/);
  await page.route("**/rpc/save_one_off", (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  const refreshed = page.waitForResponse("**/rpc/get_plan");
  await button(page, "Apply").click();
  await (await refreshed).finished();
  await expect(page.getByRole("alert")).toBeVisible();
  await page.getByRole("textbox", { name: "One-off", exact: true }).fill("150");
  await expect(result).toContainText("−£197.50");

  await button(page, "Apply").click();
  await expect(page.getByText("Rome is short by £197.50")).toBeVisible();
  expect((await planOf(planner)).fund).toMatchObject({
    monthlySaving: 210_50,
    entries: [{ amount: 150_00, date: "2027-06-07" }],
  });

  await button(page, "Undo").click();
  await expect(page.getByText("Rome is short by £400")).toBeVisible();
});

test("millions of yen fit the amount field at 320 points", async ({ page, openAs }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const planner = await newPlanner({ today, currency: "JPY", monthly_saving: 2_500_000 });
  await openAs(planner, balancesOn());
  await button(page, "Try amounts").click();
  const overflowWidth = await page
    .getByRole("textbox", { name: "Monthly saving" })
    .evaluate((input) => input.scrollWidth - input.clientWidth);
  expect(overflowWidth).toBe(0);
});

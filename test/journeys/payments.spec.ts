import { expect, test } from "../support/journey";
import { addCost, addTrip, call, newPlanner, tick } from "../support/plans";
import {
  answer,
  button,
  checkbox,
  expectFigure,
  field,
  fill,
  inFund,
  onTrip,
  press,
  save,
  today,
} from "../support/trip-screens";

const ALREADY_OUT = "Already out of my balance";

/** 1,000 in the fund, and a hotel for 600. */
async function owingHotel(cost = {}) {
  const planner = await newPlanner({ today });
  const tripId = await addTrip(planner);
  return { planner, tripId, costId: await addCost(planner, tripId, cost) };
}

const expectFund = (planner, amount) => expect.poll(() => inFund(planner)).toBe(amount);

test("a tick takes the share from the fund, and an untick gives it back", async ({
  page,
  openAs,
}) => {
  const { planner, tripId } = await owingHotel();
  await openAs(planner, onTrip(tripId));
  await expectFigure(page, "Fund on 7 Jun", "£1,000");
  await checkbox(page, "Hotel paid").click();
  await expect(page.getByText("£600 taken from your fund")).toBeVisible();
  await expectFund(planner, 400_00);
  await expectFigure(page, "Fund on 7 Jun", "£1,000");

  await checkbox(page, "Hotel paid").click();
  await expect(button(page, /^Hotel Due 10 Mar/)).toBeVisible();
  await expectFund(planner, 1000_00);
});

test("a tick offers Undo, and that it was already out", async ({ page, openAs }) => {
  const { planner, tripId } = await owingHotel();
  await openAs(planner, onTrip(tripId));
  await checkbox(page, "Hotel paid").click();
  await press(page, "Undo");
  await expect(button(page, /^Hotel Due/)).toBeVisible();
  await expectFund(planner, 1000_00);

  await checkbox(page, "Hotel paid").click();
  await press(page, ALREADY_OUT);
  await expect(page.getByText("Your fund is unchanged")).toBeVisible();
  await expect(checkbox(page, "Hotel paid")).toBeChecked();
  await expectFund(planner, 1000_00);
});

for (const [choice, left] of [
  ["Take it from my fund", 400_00],
  [ALREADY_OUT, 1000_00],
]) {
  test(`a share due before the balance asks first: ${choice}`, async ({ page, openAs }) => {
    const { planner, tripId } = await owingHotel({ due_date: "2027-03-09" });
    await openAs(planner, onTrip(tripId));
    await checkbox(page, "Hotel paid").click();
    await answer(page, "Is this already out", "Cancel");
    await expect(button(page, /^Hotel Overdue since 9 Mar/)).toBeVisible();
    await checkbox(page, "Hotel paid").click();
    await answer(page, "Is this already out", choice);
    await expect(button(page, /^Hotel Paid/)).toBeVisible();
    await expectFund(planner, left);
  });
}

for (const [choice, left] of [
  ["Yes, add it to my fund", 1050_00],
  ["No, keep my balance", 450_00],
]) {
  test(`an untick after a balance update asks first: ${choice}`, async ({ page, openAs }) => {
    const { planner, tripId, costId } = await owingHotel();
    await tick(planner, costId);
    await call(planner, "update_balance", { amount: 450_00, today });
    await openAs(planner, onTrip(tripId));
    await checkbox(page, "Hotel paid").click();
    await answer(page, "Did the money come back?", choice);
    await expect(button(page, /^Hotel Due/)).toBeVisible();
    await expectFund(planner, left);
  });
}

test("a share remembers what was paid as its cost grows and shrinks", async ({ page, openAs }) => {
  const { planner, tripId, costId } = await owingHotel({ amount: 300_00 });
  await tick(planner, costId);
  await openAs(planner, onTrip(tripId));
  await press(page, /^Hotel/);
  await expect(field(page, "Currency")).not.toBeEditable();
  await save(page, { Amount: "400" });
  await checkbox(page, "Hotel paid").click();
  await expect(page.getByText("£100 taken from your fund")).toBeVisible();
  await press(page, "Undo");

  await press(page, /£300 paid, £100 to pay/);
  await save(page, { Amount: "250" });
  await expect(button(page, /^Hotel Overpaid by £50/)).toBeVisible();
  await expectFund(planner, 700_00);
});

test("the form's toggle asks and offers what a tick does", async ({ page, openAs }) => {
  const { planner, tripId } = await owingHotel();
  await openAs(planner, onTrip(tripId));
  await press(page, /^Hotel/);
  await checkbox(page, "Already paid").check();
  await fill(page, { Due: "2027-03-01" });
  await press(page, "Save");
  await answer(page, "Is this already out", "Take it from my fund");
  await expect(button(page, "Undo")).toBeVisible();
  await expectFund(planner, 400_00);

  await call(planner, "update_balance", { amount: 450_00, today });
  await page.reload({ waitUntil: "networkidle" });
  await press(page, /^Hotel/);
  await checkbox(page, "Already paid").uncheck();
  await expect(button(page, "Currency: GBP")).toBeEnabled();
  await press(page, "Save");
  await answer(page, "Did the money come back?", "Yes");
  await expectFund(planner, 1050_00);
});

test("a tick shows at once, and goes back if it fails", async ({ page, openAs, errors }) => {
  errors.allow(/status of 500/);
  const { planner, tripId } = await owingHotel();
  await openAs(planner, onTrip(tripId));
  const held = new Promise((hold) => page.route("**/rpc/tick_share", hold));
  await checkbox(page, "Hotel paid").click();
  await expect(checkbox(page, "Hotel paid")).toBeChecked();

  await (await held).fulfill({ status: 500, json: {} });
  await expect(page.getByText("Something went wrong on the server")).toBeVisible();
  await expect(checkbox(page, "Hotel paid")).not.toBeChecked();
  await expectFund(planner, 1000_00);
});

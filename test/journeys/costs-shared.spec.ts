import { expect, expectAccessible, test } from "../support/journey";
import { returnToApp } from "../support/leave-screens";
import { addCost, addTrip, call, join, newPlanner, tick, tripOf } from "../support/plans";
import { setRates } from "../support/rates";
import {
  answer,
  button,
  checkbox,
  choose,
  dialog,
  expectFigure,
  fill,
  inFund,
  onTrip,
  press,
  save,
  today,
} from "../support/trip-screens";

async function tripForTwo() {
  const [owner, companion, friend] = await Promise.all(
    ["Owner", "Companion", "Friend"].map((name) => newPlanner({ name, today })),
  );
  const tripId = await addTrip(owner);
  await join(companion, owner, tripId);
  return { owner, companion, friend, tripId };
}

test("the owner splits euros among named members, and ticks for one of them", async ({
  page,
  openAs,
}) => {
  await setRates();
  const { owner, companion, friend, tripId } = await tripForTwo();
  await join(friend, owner, tripId);
  await openAs(owner, onTrip(tripId));
  await press(page, "Add cost");
  await fill(page, { "What is it for?": "Chalet", Amount: "600" });
  await choose(page, "Currency", "EUR");
  await expect(page.getByText("About £514.91")).toBeVisible();
  for (const name of ["You", "Companion", "Friend"]) await checkbox(page, name).uncheck();
  await press(page, "Save");
  await expect(page.getByRole("alert")).toHaveText("Choose at least one person to split it among.");

  for (const name of ["You", "Companion", "Companion paid"]) await checkbox(page, name).check();
  await expectAccessible(page);
  await save(page);
  await expect(button(page, /^Chalet/)).toHaveAccessibleName(
    "Chalet Due 7 Jun Companion has paid £257.45 €300 of €600",
  );
  expect(await Promise.all([owner, companion, friend].map(inFund))).toEqual([
    1000_00, 742_55, 1000_00,
  ]);
});

test("a member sees every share, and edits only their own tick and leave", async ({
  page,
  openAs,
}) => {
  const { owner, companion, friend, tripId } = await tripForTwo();
  await join(friend, owner, tripId);
  await tick(friend, await addCost(owner, tripId, { amount: 200_00 }), 2);
  await call(friend, "leave_trip", { trip_id: tripId, today });
  await openAs(companion, onTrip(tripId));
  await press(page, /^Hotel/);
  const shares = dialog(page, "Hotel");
  await expect(shares).toContainText(/Owner.*£66\.67.*You.*£66\.67.*Former memberPaid£66\.66/);
  await expectAccessible(page);
  await shares.getByRole("checkbox").click();
  await expect(shares.getByText("£66.67 taken from your fund")).toBeVisible();
  await press(page, "Close");
  await expect(button(page, /^(Add stay|Add cost|Rome)/)).toHaveCount(0);

  await press(page, "Edit trip");
  await expect(page.getByRole("textbox")).toHaveCount(1);
  await save(page, { "Leave days": "3" });
  expect((await tripOf(companion, tripId)).leaveDays).toBe(3);
  await press(page, "Edit trip");
  await answer(page, "Edit trip", "Leave trip");
  await answer(page, "Leave Rome?", "Leave");
  await expect(page.getByText("Plan your first trip")).toBeVisible();
});

test("the owner sees who joined too late for a cost, and adds them", async ({ page, openAs }) => {
  const { owner, friend, tripId } = await tripForTwo();
  await tick(owner, await addCost(owner, tripId));
  await join(friend, owner, tripId);
  await openAs(owner, onTrip(tripId));
  await press(page, /^Hotel Paid Not in this cost: Friend/);
  await expect(checkbox(page, "Friend")).not.toBeChecked();
  await checkbox(page, "Friend").check();
  await save(page);
  await expect(button(page, /^Hotel/)).toHaveAccessibleName("Hotel Overpaid by £100 £200 of £600");
});

test("a cost kept as the owner's own is not split with someone who joins", async ({
  page,
  openAs,
}) => {
  const { owner, friend } = await tripForTwo();
  const tripId = await addTrip(owner, { title: "Oslo" });
  await openAs(owner, onTrip(tripId));
  await press(page, "Add cost");
  await save(page, { "What is it for?": "Hotel", Amount: "600" });
  await press(page, "Add cost");
  await page.getByRole("radio", { name: "Keep it mine" }).click();
  await save(page, { "What is it for?": "Flight", Amount: "200" });

  await join(friend, owner, tripId);
  await page.reload();
  await expectFigure(page, "Your share", "£500");
});

test("a cost that all members paid reports its status once", async ({ page, openAs }) => {
  const { owner, tripId } = await tripForTwo();
  const costId = await addCost(owner, tripId);
  await tick(owner, costId, 0);
  await tick(owner, costId, 1);
  await openAs(owner, onTrip(tripId));
  await expect(button(page, /^Hotel/)).toHaveAccessibleName("Hotel Everyone has paid £300 of £600");
});

test("a cost saves after a member of its split leaves while the form is open", async ({
  page,
  openAs,
}) => {
  const { owner, companion, tripId } = await tripForTwo();
  await addCost(owner, tripId, { split: [0, 1] });
  await openAs(owner, onTrip(tripId));
  await press(page, /^Hotel/);
  await call(companion, "leave_trip", { trip_id: tripId, today });
  await returnToApp(page);
  await expect(checkbox(page, "Companion")).toBeHidden();

  await save(page, { Amount: "700" });
  await expectFigure(page, "Your share", "£700");
});

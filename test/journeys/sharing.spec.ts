import { expect, expectAccessible, test } from "../support/journey";
import { addCost, addTrip, join, newPlanner, tick, tripOf } from "../support/plans";
import { setRates } from "../support/rates";
import { returnToApp } from "../support/leave-screens";
import { joinWith, now } from "../support/sharing";
import { answer, button, dialog } from "../support/trip-screens";

/** Rome, with a villa for 900 EUR that is due today, entered before the other two joined. */
async function tripOfThree() {
  await setRates();
  const owner = await newPlanner({ name: "Owner", currency: "EUR" });
  const member = await newPlanner({ name: "Member" });
  const companion = await newPlanner({ name: "Companion" });
  const tripId = await addTrip(owner);
  const costId = await addCost(owner, tripId, { label: "Villa", amount: 900_00, currency: "EUR" });
  await join(member, owner, tripId);
  await join(companion, owner, tripId);
  return { owner, member, companion, tripId, costId, onTrip: { now, path: `/trip/${tripId}` } };
}

const villa = (page) => button(page, /^Villa/);

test("check 6: a member sees their third of 900 EUR in pounds", async ({ page, openAs }) => {
  const { member, onTrip } = await tripOfThree();
  await openAs(member, onTrip);
  // 300 × 0.75538854 ÷ 0.88022588
  await expect(villa(page)).toContainText("£257.45");
  await expect(villa(page)).toContainText("€300 of €900");
  await expect(page.getByRole("group").filter({ hasText: "Your share" })).toContainText("£257.45");
  await expectAccessible(page);
});

test("check 7: joining by code copies the owner's leave days, and each edits their own", async ({
  page,
  openAs,
  openAnother,
}) => {
  const owner = await newPlanner({ name: "Owner" });
  const tripId = await addTrip(owner, { leave_days: 6 });
  const ownerPage = await openAnother(owner, { now, path: `/trip/${tripId}` });
  const code = (await button(ownerPage, /^Invite with code/).innerText()).slice(-9);

  await openAs(await newPlanner({ name: "Member" }), { now });
  await joinWith(page, code.toLowerCase());
  await button(page, "Edit trip").click();
  await expect(page.getByLabel("Leave days")).toHaveValue("6");
  await page.getByLabel("Leave days").fill("4");
  await button(page, "Save").click();
  await expect(page.getByText("4 days of leave").filter({ visible: true })).toBeVisible();

  await ownerPage.reload();
  await expect(button(ownerPage, "Remove Member")).toBeVisible();
  await expect(ownerPage.getByText("6 days of leave").filter({ visible: true })).toBeVisible();
});

test("a member has only their own controls", async ({ page, openAs }) => {
  const { member, onTrip } = await tripOfThree();
  await openAs(member, onTrip);
  await expect(page.getByText("Member (you)")).toBeVisible();
  await expect(button(page, "Leave trip")).toBeEnabled();
  await expect(button(page, /^(Remove|Add cost|Add stay)/)).toHaveCount(0);

  await button(page, /^Invite with code/).click();
  await expect(button(page, "Share invite")).toBeEnabled();
  await expect(button(page, /^(New code|Switch off)/)).toHaveCount(0);
});

test("a member's Balances follows as others leave and join", async ({
  page,
  openAs,
  openAnother,
}) => {
  const { owner, member, companion, tripId, onTrip } = await tripOfThree();
  const memberPage = await openAnother(member, { now });
  async function expectFundAfterShare(amount) {
    await memberPage.getByRole("tab", { name: "Trips" }).click();
    await memberPage.getByRole("tab", { name: "Balances" }).click();
    await expect(memberPage.getByText(`${amount} after what is due now`)).toBeVisible();
  }
  await expectFundAfterShare("£742.55");

  await openAs(companion, onTrip);
  await button(page, "Leave trip").click();
  const question = dialog(page, "Leave Rome?");
  await expect(question).toContainText("split among the others");
  await expect(question).not.toContainText("becomes the owner");
  await expectAccessible(page);
  await question.getByRole("button", { name: "Leave trip" }).click();
  await expect(page.getByRole("heading", { name: "Plan your first trip" })).toBeVisible();
  expect((await tripOf(owner, tripId)).costs[0].shares).toMatchObject([
    { amount: 450_00 },
    { amount: 450_00 },
  ]);
  await expectFundAfterShare("£613.82");

  await joinWith(page, (await tripOf(owner, tripId)).inviteCode);
  await expect(villa(page)).toContainText("€300 of €900");
  await expectFundAfterShare("£742.55");
});

test("removing a member keeps what they paid, and replaces the code", async ({ page, openAs }) => {
  const { owner, companion, tripId, costId, onTrip } = await tripOfThree();
  await tick(companion, costId, 2);
  const { inviteCode } = await tripOf(owner, tripId);
  await openAs(owner, onTrip);
  const question = dialog(page, "Remove Companion from Rome?");
  await button(page, "Remove Companion").click();
  await expect(question).toContainText("The invite code is replaced");
  await question.getByRole("button", { name: "Cancel" }).click();
  expect((await tripOf(owner, tripId)).members).toHaveLength(3);

  await button(page, "Remove Companion").click();
  await question.getByRole("button", { name: "Remove" }).click();
  await expect(villa(page)).toContainText("Former member has paid");
  await expect(villa(page)).toContainText(/€300\s*of €900/);
  const replaced = (await tripOf(owner, tripId)).inviteCode;
  expect(replaced).not.toBe(inviteCode);
  await expect(button(page, /^Invite with code/)).toContainText(replaced.slice(4));
});

test("an owner who leaves is told who gets the trip", async ({ page, openAs }) => {
  const { owner, member, onTrip } = await tripOfThree();
  await openAs(owner, onTrip);
  await button(page, "Leave trip").click();
  await expect(dialog(page, "Leave Rome?")).toContainText("Member becomes the owner.");
  await answer(page, "Leave Rome?", "Leave trip");
  await expect(page.getByText("You left Rome")).toBeVisible();

  await openAs(member, onTrip);
  await expect(villa(page)).toContainText("€450 of €900");
  await expect(button(page, "Remove Companion")).toBeEnabled();
});

test("an unshared trip shows the invite button and no member list", async ({ page, openAs }) => {
  const owner = await newPlanner();
  await openAs(owner, { now, path: `/trip/${await addTrip(owner)}` });
  await expect(button(page, /^Invite with code/)).toBeVisible();
  await expect(page.getByRole("heading", { name: "Members" })).toBeHidden();
  await expect(button(page, "Leave trip")).toBeHidden();
});

test("offline, the code can be read but members and invites can't change", async ({
  page,
  openAs,
  errors,
}) => {
  errors.allow(/ERR_INTERNET_DISCONNECTED/);
  const { owner, onTrip } = await tripOfThree();
  await openAs(owner, onTrip);
  await expect(button(page, "Leave trip")).toBeEnabled();
  await page.context().setOffline(true);
  await returnToApp(page);
  await expect(button(page, "Leave trip")).toBeDisabled();
  await expect(button(page, "Remove Member")).toBeDisabled();
  await button(page, /^Invite with code/).click();
  await expect(button(page, "Copy code")).toBeEnabled();
  await expect(button(page, "New code")).toBeDisabled();
  await expect(button(page, "Switch off")).toBeDisabled();
});

const AFTER_TRIP = "2055-07-01T09:00:00Z";

test("the owner of a past trip switches its invite off", async ({ page, openAs }) => {
  const { owner, tripId, onTrip } = await tripOfThree();
  await openAs(owner, { ...onTrip, now: AFTER_TRIP });
  await button(page, "Switch off invite").click();
  await expect(page.getByText("Invites are off")).toBeVisible();
  expect((await tripOf(owner, tripId)).inviteActive).toBe(false);
});

test("a member leaves a past trip", async ({ page, openAs }) => {
  const { member, tripId, onTrip } = await tripOfThree();
  await openAs(member, { ...onTrip, now: AFTER_TRIP });
  await button(page, "Leave trip").click();
  await answer(page, "Leave Rome?", "Leave trip");
  await expect(page).toHaveURL("/");
  expect(await tripOf(member, tripId)).toBeUndefined();
});

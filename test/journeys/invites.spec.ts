import { expect, expectAccessible, test } from "../support/journey";
import { addTrip, call, join, newPlanner, tripOf } from "../support/plans";
import { copiedBy, enterInvitation, joinWith, now, submitInvitation } from "../support/sharing";
import { button, dialog } from "../support/trip-screens";

async function invitation() {
  const owner = await newPlanner({ name: "Owner" });
  const guest = await newPlanner({ name: "Companion" });
  const tripId = await addTrip(owner, { leave_days: 6 });
  return { owner, guest, tripId, code: (await tripOf(owner, tripId)).inviteCode };
}

test("a member's pasted message makes that member the inviter", async ({
  page,
  openAs,
  openAnother,
}) => {
  const { owner, guest, tripId, code } = await invitation();
  const member = await newPlanner({ name: "Member" });
  await join(member, owner, tripId);
  await call(member, "set_leave_days", { trip_id: tripId, leave_days: 2.5 });
  const memberPage = await openAnother(member, { now, path: `/invite?tripId=${tripId}` });
  expect(await copiedBy(button(memberPage, "Copy code"))).toBe(code);
  const link = await copiedBy(button(memberPage, "Share invite"));

  await openAs(guest, { now });
  await joinWith(page, `Come along! ${link}. Or enter the code ${code}`);
  expect((await tripOf(guest, tripId)).leaveDays).toBe(2.5);
});

test("a code stops working when replaced or switched off", async ({
  page,
  openAs,
  openAnother,
  errors,
}) => {
  errors.allow(/400.*preview_invite/);
  const { owner, guest, tripId, code } = await invitation();
  const ownerPage = await openAnother(owner, { now, path: `/invite?tripId=${tripId}` });
  await button(ownerPage, "New code").click();
  await button(ownerPage, "Replace the code").click();
  await expect(dialog(ownerPage, "Invite to Rome")).not.toContainText(code);
  const newCode = await copiedBy(button(ownerPage, "Copy code"));
  await expectAccessible(ownerPage);
  await button(ownerPage, "Switch off").click();
  await expect(ownerPage.getByRole("heading", { name: "Invites are off" })).toBeVisible();

  await openAs(guest, { now, path: `/join/${newCode}` });
  await expect(page.getByRole("heading", { name: "Code not found" })).toBeVisible();
  await button(ownerPage, "Switch invites on").click();
  await expect(button(ownerPage, "Share invite")).toBeVisible();

  await button(page, "Enter another code").click();
  await enterInvitation(page, code);
  await expect(page.getByRole("alert")).toHaveText("Code not found");
  await expect(page.getByLabel("Code or link")).toHaveValue(code);
  await expectAccessible(page);

  await submitInvitation(page, `${newCode.slice(0, 4)}-${newCode.slice(4)}`);
  await expect(page.getByRole("heading", { name: "Rome" })).toBeVisible();
  await expect(page.getByText("7–11 Jun 2055")).toBeVisible();
  await expect(dialog(page, "Join a trip").locator("img")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Not now").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  expect(await tripOf(guest, tripId)).toBeUndefined();
});

test("someone who has joined, even on another device, goes straight to the trip", async ({
  page,
  openAs,
}) => {
  const { owner, guest, tripId, code } = await invitation();
  await openAs(guest, { now });
  await button(page, "Join").click();
  await join(guest, owner, tripId);
  await enterInvitation(page, code);
  await expect(page.getByText("Companion (you)")).toBeVisible();
  await button(page, "Back").click();
  await expect(page).toHaveURL("/");
});

test("a lost connection is never “Code not found”", async ({ page, openAs, errors }) => {
  errors.allow(/ERR_FAILED/);
  const { guest, code } = await invitation();
  await page.route("**/rpc/preview_invite", (route) => route.abort(), { times: 1 });
  await page.route("**/functions/v1/join-trip", (route) => route.abort(), { times: 1 });
  await openAs(guest, { now, path: `/join/${code}` });
  await expect(page.getByRole("alert")).toContainText("can’t reach its server");
  await button(page, "Try again").click();
  await button(page, "Join trip").click();
  await expect(page.getByRole("alert")).toContainText("can’t reach its server");
  await button(page, "Join trip").click();
  await expect(page.getByText("Companion (you)")).toBeVisible();
});

test("bad input and the limit on wrong codes are each named", async ({ page, openAs, errors }) => {
  errors.allow(/preview_invite/);
  const { guest, code } = await invitation();
  for (let guess = 0; guess < 10; guess++)
    await guest.client.rpc("preview_invite", { code: "00000000" });
  await openAs(guest, { now, path: "/enter-code" });
  for (const [text, message] of [
    ["", "Enter the trip’s code"],
    [code.slice(1), "A code has 8 letters and digits"],
    [`leeway://join/${code.slice(1)}`, "Part of this link is missing"],
    [code, "10 wrong codes in 10 minutes"],
  ]) {
    await submitInvitation(page, text);
    await expect(page.getByRole("alert")).toContainText(message);
  }
});

test("an invite to a trip that is over says so", async ({ page, openAs }) => {
  const { guest, code } = await invitation();
  await openAs(guest, { now: "2055-06-12T09:00:00Z", path: `/join/${code}` });
  await expect(page.getByText("This trip is over")).toBeVisible();
});

test("the last character of a code opens the confirmation", async ({ page, openAs }) => {
  const { guest, code } = await invitation();
  await openAs(guest, { now, path: "/enter-code" });
  await page.getByLabel("Code or link").pressSequentially(code);
  await expect(button(page, "Join trip")).toBeVisible();
});

test("editing a rejected code sends no request until Continue", async ({
  page,
  openAs,
  errors,
}) => {
  errors.allow(/preview_invite/);
  const { guest, code } = await invitation();
  await openAs(guest, { now, path: "/enter-code" });
  await enterInvitation(page, "00000000");
  await expect(page.getByRole("alert")).toHaveText("Code not found");

  const nextRequest = page.waitForRequest("**/rpc/preview_invite");
  await enterInvitation(page, "00000001");
  await submitInvitation(page, code);
  expect((await nextRequest).postDataJSON()).toEqual({ code });
});

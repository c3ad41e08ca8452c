import type { Page } from "@playwright/test";
import { expect, test } from "../support/journey";
import { addTrip, join, newPlanner, tripOf } from "../support/plans";
import { dialog, fill, now, press, today } from "../support/trip-screens";

/** Holds the requests that match `urlPattern` until the returned function is called. */
async function pauseRequests(page: Page, urlPattern: string) {
  let resumeRequests = () => {};
  const resumed = new Promise<void>((resolve) => (resumeRequests = resolve));
  await page.route(urlPattern, (route) => resumed.then(() => route.continue()));
  return resumeRequests;
}

test("a form ignores Close while its save is pending", async ({ page, openAs }) => {
  await openAs(await newPlanner({ today }), { now });
  const resumeRequests = await pauseRequests(page, "**/rpc/plan_trip");
  await press(page, "Plan a trip");
  await fill(page, { "Where to?": "Lisbon", "First day": "2027-06-07" });
  await press(page, "Save");
  await press(page, "Close");
  await expect(dialog(page, "New trip")).toBeVisible();

  resumeRequests();
  await expect(page).toHaveURL(/\/trip\//);
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("the join confirmation ignores Close while its request is pending", async ({
  page,
  openAs,
}) => {
  const owner = await newPlanner({ today });
  const { id, inviteCode } = await tripOf(owner, await addTrip(owner));
  await openAs(await newPlanner({ today }), { now, path: `/join/${inviteCode}` });
  const resumeRequests = await pauseRequests(page, "**/functions/v1/join-trip");
  await press(page, "Join trip");
  await press(page, "Close");
  await expect(dialog(page, "Join a trip")).toBeVisible();

  resumeRequests();
  await expect(page).toHaveURL(`/trip/${id}`);
});

test("a late response to Leave trip does not close another page", async ({ page, openAs }) => {
  const owner = await newPlanner({ today });
  const member = await newPlanner({ today });
  await join(member, owner, await addTrip(owner));
  await openAs(member, { now });
  const resumeRequests = await pauseRequests(page, "**/rpc/leave_trip");
  await press(page, /^Rome/);
  await press(page, "Leave trip");
  await dialog(page, "Leave Rome?").getByRole("button", { name: "Leave trip" }).click();
  await press(page, "Back");
  await press(page, "Settings");

  resumeRequests();
  await expect(page.getByText("You left Rome")).toBeVisible();
  await expect(page).toHaveURL("/settings");
});

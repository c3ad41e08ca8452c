import {
  airplaneMode,
  banner,
  expectDeviceCleared,
  expectStored,
  expireSession,
  GET_PLAN,
  signIn,
  stores,
} from "../support/device";
import { expect, test } from "../support/journey";
import { returnToApp, rowOf } from "../support/leave-screens";
import { latestCode } from "../support/mail";
import { addTrip, newPlanner, planOf, TODAY } from "../support/plans";
import { answer, button, field, fill, press, save } from "../support/trip-screens";

const isRenewal = (message) => message.url().endsWith("grant_type=refresh_token");

test.beforeEach(({ errors }) => errors.allow(/Failed to load resource/));

test.describe("opened in airplane mode with a token that expired two hours ago", () => {
  let planner;

  test.beforeEach(async ({ page, openAs }) => {
    planner = await newPlanner();
    await addTrip(planner);
    await openAs(planner, { now: `${TODAY}T09:00:00Z` });
    await expectStored(page, "Rome");
    await airplaneMode(page);
    await page.clock.setSystemTime(`${TODAY}T12:00:00Z`);
    await page.reload();
  });

  test("trips and the banner show, never the sign-in screen, until the network is back", async ({
    page,
  }) => {
    // A minute in all, which is past where the SDK would give up on the token.
    for (let step = 0; step < 12; step++) {
      await expect(rowOf(page, "Rome")).toBeVisible();
      await expect(banner(page)).toBeVisible();
      await Promise.all([
        page.waitForEvent("requestfailed", isRenewal),
        page.clock.fastForward(5_000),
      ]);
    }
    await addTrip(planner, { title: "Oslo" });
    await page.context().setOffline(false);
    await expect(rowOf(page, "Oslo")).toBeVisible();
    await expect(banner(page)).toBeHidden();
  });

  test("a sign-out stands, though the token is renewed after it", async ({ page }) => {
    await press(page, "Settings");
    await press(page, "Sign out");
    await answer(page, "Sign out?", "Sign out");
    await expectDeviceCleared(page, planner);
    await Promise.all([page.waitForResponse(isRenewal), page.context().setOffline(false)]);

    await signIn(page, await newPlanner());
    await expect(button(page, "Join")).toBeEnabled();
    await expect(page.getByText("Plan your first trip")).toBeVisible();
    expect(await stores(page, planner.id)).toBe(false);
  });
});

for (const status of [402, 429, 540]) {
  test(`HTTP ${status} on a token refresh keeps the session`, async ({ page, openAs }) => {
    const planner = await newPlanner();
    await addTrip(planner);
    await openAs(planner, { now: `${TODAY}T09:00:00Z` });
    await expectStored(page, "Rome");

    await page.route(/grant_type=refresh_token/, (route) => route.fulfill({ status, json: {} }));
    await page.clock.setSystemTime(`${TODAY}T12:00:00Z`);
    await Promise.all([page.waitForResponse(isRenewal), page.reload()]);
    await expect(rowOf(page, "Rome")).toBeVisible();
    await page.clock.fastForward(10_000);
    await expect(banner(page)).toBeVisible();

    await page.unrouteAll({ behavior: "wait" });
    await page.clock.fastForward(15_000);
    await expect(button(page, "Join")).toBeEnabled({ timeout: 30_000 });
  });
}

test("a token that the server turns down is renewed, and the save goes through", async ({
  page,
  openAs,
}) => {
  const planner = await newPlanner();
  await openAs(planner, { path: "/edit-name" });
  await page.route("**/rename_user", (route) => route.fulfill({ status: 401, json: {} }), {
    times: 1,
  });
  await Promise.all([page.waitForResponse(isRenewal), save(page, { "Your name": "Organiser" })]);
  expect((await planOf(planner)).profile.name).toBe("Organiser");
});

test.describe("a session that ends under a half-filled form", () => {
  let planner;

  test.beforeEach(async ({ page, openAs }) => {
    planner = await newPlanner();
    await openAs(planner, { path: "/edit-name" });
    await fill(page, { "Your name": "Organiser" });
    await page.route(GET_PLAN, expireSession, { times: 1 });
    await returnToApp(page);
    await expect(page.getByRole("alert")).toContainText("You were signed out");
  });

  test("is mended with a code, fetched from another app", async ({ page }) => {
    await press(page, "Sign in again");
    await press(page, "Email me a code");
    const code = await latestCode(planner.email);
    await returnToApp(page);
    await fill(page, { "Six-digit code": code });
    await expect(field(page, "Six-digit code")).toBeHidden();
    await save(page);
    expect((await planOf(planner)).profile.name).toBe("Organiser");
  });

  test("clears the device once the form is given up", async ({ page }) => {
    await press(page, "Close");
    await answer(page, "Discard your changes?", "Discard");
    await expectDeviceCleared(page, planner);
    await expect(page.getByText("Sign in again to carry on")).toBeVisible();
  });
});

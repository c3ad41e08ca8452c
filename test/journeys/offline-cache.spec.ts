import {
  airplaneMode,
  banner,
  expectDeviceCleared,
  expectStored,
  GET_PLAN,
  signIn,
  storedOn,
  stores,
} from "../support/device";
import { expect, test } from "../support/journey";
import { returnToApp, rowOf } from "../support/leave-screens";
import { loadTrips } from "../support/load-trips";
import { addCost, addTrip, newPlanner } from "../support/plans";
import { answer, checkbox, now, onTrip, press, today } from "../support/trip-screens";

const PIECES = "persist:leeway";

/** Lets the next such request reach the server, and resolves with a way to deliver its reply. */
const holdReply = (page, url) =>
  new Promise((hold) => {
    const keep = (route) =>
      route.fetch().then((response) => hold(() => route.fulfill({ response })));
    void page.route(url, keep, { times: 1 });
  });

test.beforeEach(({ errors }) => errors.allow(/ERR_INTERNET_DISCONNECTED/));

test("replies that arrive for one account after another has signed in are dropped", async ({
  page,
  openAs,
}) => {
  const [first, second] = [await newPlanner({ today }), await newPlanner({ today })];
  const tripId = await addTrip(first);
  await addCost(first, tripId);
  await addTrip(second, { title: "Oslo" });
  await openAs(first, onTrip(tripId));
  await expectStored(page, tripId);

  const held = [holdReply(page, "**/rpc/tick_share"), holdReply(page, GET_PLAN)];
  await checkbox(page, "Hotel paid").click();
  await press(page, "Back");
  const [deliverTick, deliverPlan] = await Promise.all(held);
  await press(page, "Settings");
  await press(page, "Sign out");
  await answer(page, "Sign out?", "Sign out");
  await expectDeviceCleared(page, first);
  await signIn(page, second);
  await expectStored(page, "Oslo");

  await deliverPlan();
  // Held too, so that it can't cover up what the late plan did.
  const refresh = holdReply(page, GET_PLAN);
  await deliverTick();
  await returnToApp(page);
  const deliverRefresh = await refresh;
  await expect(rowOf(page, "Oslo")).toBeVisible();
  expect(await stores(page, tripId)).toBe(false);

  await deliverRefresh();
  await rowOf(page, "Oslo").click();
  expect(await page.locator("body").innerText()).not.toMatch(/Rome|£600/);
});

test("killed during a refresh and opened offline, it shows the last synced plan", async ({
  page,
  context,
  openAs,
}) => {
  const planner = await newPlanner({ today });
  await addTrip(planner);
  await openAs(planner, { now });
  await expectStored(page, "Rome");
  await addTrip(planner, { title: "Oslo" });
  await Promise.all([holdReply(page, GET_PLAN), returnToApp(page)]);
  await page.close();

  const reopened = await context.newPage();
  await airplaneMode(reopened);
  await reopened.goto("/");
  await expect(rowOf(reopened, "Rome")).toBeVisible();
  await expect(banner(reopened)).toBeVisible();
  await expect(rowOf(reopened, "Oslo")).toBeHidden();
});

const DAMAGE = {
  "cut short": (text) => text.slice(0, -40),
  "a missing piece": () => null,
  "not an object": () => "[1]",
  "a trip with no stays": (text) => text.replace('"stays"', '"lost"'),
  "no list of friends": (text) => text.replace('"friends":[]', '"friends":null'),
  "no account": (text) => text.replace('"account"', '"lost"'),
  "no reminder settings": (text) => JSON.stringify({ ...JSON.parse(text), reminders: null }),
};

test("a damaged cache is never shown, and is fetched again", async ({ page, openAs }) => {
  const planner = await newPlanner({ today });
  await addTrip(planner);
  await openAs(planner, { now });

  for (const [name, damage] of Object.entries(DAMAGE)) {
    await test.step(name, async () => {
      await expectStored(page, "Rome");
      await airplaneMode(page);
      const stored = await storedOn(page);
      const key = stored[PIECES];
      await page.evaluate(
        ([key, text]) => (text ? localStorage.setItem(key, text) : localStorage.removeItem(key)),
        [key, damage(stored[key])],
      );
      await page.reload();
      await expect(page.getByRole("heading", { name: "Can’t load your plan" })).toBeVisible();
      await expect.poll(() => stores(page, "Rome")).toBe(false);
      await page.context().setOffline(false);
      await expect(rowOf(page, "Rome")).toBeVisible();
    });
  }
});

test("200 trips with 5,000 costs fit Android's storage, and open offline", async ({
  page,
  openAs,
}) => {
  const planner = await newPlanner({ today });
  await loadTrips([planner.id], { trips: 200, costs: 5_000, today });
  await openAs(planner, { now });
  await expectStored(page, "Trip 200");

  const sizes = Object.values(await storedOn(page)).map((text) => Buffer.byteLength(text));
  console.log(sizes);
  expect(Math.max(...sizes)).toBeLessThan(2_000_000);
  // A save holds two copies for a moment. Even the default of 6 MB, which the app raises, has room.
  expect(2 * sizes.reduce((sum, size) => sum + size)).toBeLessThan(6_000_000);

  await airplaneMode(page);
  await page.reload();
  await press(page, /^Trip 1\b/);
  await expect(banner(page)).toBeVisible();
  await expect(page.getByRole("checkbox", { name: /^Cost \d+ paid/ }).first()).toBeDisabled();
});

import { expectDeviceCleared, expireSession, signIn } from "../support/device";
import { expect, test } from "../support/journey";
import { addTrip, newPlanner, planOf } from "../support/plans";
import {
  button,
  checkbox,
  field,
  fill,
  inFund,
  now,
  press,
  save,
  today,
} from "../support/trip-screens";
import { buildWorld, WRITES } from "./every-write";

const UNREACHABLE = "Leeway can’t reach its server";

const dropRequest = (route) => route.abort();
const dropReply = (route) => route.fetch().then(() => route.abort());
const failOnServer = (route) => route.fulfill({ status: 500, json: {} });

const control = (page, name) => button(page, name).or(checkbox(page, name)).last();

/** Both taps arrive before the first has been drawn. */
async function tapTwice(target) {
  await expect(target).toBeEnabled();
  await target.evaluate((element) => [element.click(), element.click()]);
}

test.describe.configure({ mode: "parallel" });
test.beforeEach(({ errors }) => errors.allow(/Failed to load resource|Failed to fetch/));

for (const [name, write] of Object.entries(WRITES)) {
  const { sentFrom, typed = {}, taps = ["Save"], read = planOf } = write;
  const endpoint = `**/${write.endpoint}`;

  test(`every fault is shown, and the write lands once: ${name}`, async ({ page, openAs }) => {
    const world = await buildWorld();
    const { user } = world;
    const path = await write.path(world);
    const before = await read(user);

    async function send() {
      for (const tap of taps.slice(0, -1)) await control(page, tap).click();
      if (taps.length > 1) await expect(button(page, "Cancel")).toBeVisible();
      await tapTwice(control(page, taps.at(-1)));
    }
    const retry = sentFrom ? () => tapTwice(button(page, "Try again")) : send;

    async function through(fault, attempt) {
      let pass;
      const passed = new Promise((resolve) => (pass = resolve));
      await page.route(endpoint, (route) => pass(fault(route)), { times: 1 });
      await attempt();
      await passed;
    }

    async function expectUnsaved(words) {
      await expect(page.getByText(words).last()).toBeVisible();
      expect(await read(user)).toEqual(before);
    }

    await openAs(user, { path, now });
    await write.prepare?.(page);
    await fill(page, typed);

    await through(dropRequest, send);
    await expectUnsaved(UNREACHABLE);

    await through(failOnServer, retry);
    await expectUnsaved("Something went wrong on the server");

    await through(expireSession, retry);
    await expectUnsaved("You were signed out");
    if (sentFrom === "page") {
      await expectDeviceCleared(page, user);
      await signIn(page, user);
      await page.goto(path);
      await write.prepare?.(page);
    } else {
      await press(page, "Sign in again");
      await signIn(page, { password: user.password });
    }
    for (const [label, text] of Object.entries(typed))
      await expect(field(page, label)).toHaveValue(text);

    const sender = await control(page, taps[0]).elementHandle();
    await through(dropReply, send);
    const saved = await read(user);
    expect(saved).not.toEqual(before);
    expect(saved).toMatchObject(write.result);

    if (!write.needsNoRetry) {
      await expect(page.getByText(UNREACHABLE)).toBeVisible();
      if (write.shows) await expect(page.getByText(write.shows).last()).toBeVisible();
      const [reply] = await Promise.all([page.waitForResponse(endpoint), retry()]);
      if (sentFrom) expect(reply.ok()).toBe(true);
    }
    if (!sentFrom) await sender.waitForElementState("hidden");
    await expect(page.getByText(UNREACHABLE)).toBeHidden();
    expect(await read(user)).toEqual(saved);
    if (!write.read) expect(await inFund(user)).toBe(write.inFund ?? 900_00);
  });
}

test("a tick that was saved with a lost reply can still be taken back in the form", async ({
  page,
  openAs,
}) => {
  const planner = await newPlanner({ today });
  await openAs(planner, { path: `/edit-cost?tripId=${await addTrip(planner)}`, now });
  await fill(page, { "What is it for?": "Ferry", Amount: "80" });
  await checkbox(page, "Already paid").check();
  await page.route("**/save_cost", dropReply, { times: 1 });
  await press(page, "Save");
  await expect(page.getByText(UNREACHABLE)).toBeVisible();
  await expect(button(page, "Already paid £80")).toBeVisible();
  expect(await inFund(planner)).toBe(920_00);

  await checkbox(page, "Already paid").uncheck();
  await save(page);
  expect(await inFund(planner)).toBe(1000_00);
});

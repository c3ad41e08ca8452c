import { airplaneMode, banner, expectStored, GET_PLAN } from "../support/device";
import { expect, expectAccessible, test } from "../support/journey";
import { expectDays, returnToApp, rowOf } from "../support/leave-screens";
import { addCost, addTrip, befriend, newPlanner, tripOf } from "../support/plans";
import { stack } from "../support/stack";
import {
  button,
  checkbox,
  expectFigure,
  field,
  fill,
  now,
  onTrip,
  press,
  save,
  today,
} from "../support/trip-screens";
import { readout } from "./fund-helpers";

const openTab = (page, name) => page.getByRole("tab", { name }).click();

async function plannerWithRome() {
  const planner = await newPlanner({ today });
  return { planner, tripId: await addTrip(planner) };
}

test.beforeEach(({ errors }) => errors.allow(/ERR_INTERNET_DISCONNECTED/));

test("check 11: opened in airplane mode, the plan shows and nothing can be edited", async ({
  page,
  openAs,
}) => {
  const { planner, tripId } = await plannerWithRome();
  await addCost(planner, tripId, { amount: 1900_00, due_date: "2027-06-07" });
  await addTrip(planner, { title: "Oslo", start_date: "2027-02-01", end_date: "2027-02-02" });
  const friend = await newPlanner({ name: "Friend" });
  await addTrip(friend, { title: "Kyoto" });
  await befriend(planner, friend);
  await openAs(planner, { now });
  await expectStored(page, "Rome");
  await airplaneMode(page);
  await page.reload();

  async function expectViewOnly(...controls) {
    await expect(banner(page)).toBeVisible();
    for (const control of controls) await expect(rowOf(page, control).last()).toBeDisabled();
  }

  await expect(rowOf(page, "Rome")).toContainText("Short by £300");
  await expectViewOnly("Plan a trip", "Join");
  await expectAccessible(page);

  await rowOf(page, "Rome").click();
  await expectFigure(page, "Trip total", "£1,900");
  await expectViewOnly("Edit trip", "Add stay", "Rome", "Add cost");
  await expect(checkbox(page, "Hotel paid")).toBeDisabled();
  await rowOf(page, "Hotel").click();
  await expect(page.getByRole("dialog")).toContainText("£1,900");
  await expect(button(page, "Save")).toBeHidden();
  await press(page, "Close");
  await press(page, "Back");

  await openTab(page, "Calendar");
  await expect(page.getByRole("heading", { name: "2027" })).toBeVisible();
  await expect(rowOf(page, "Oslo")).toBeVisible();
  await expectViewOnly();

  await openTab(page, "Balances");
  await expect(readout(page)).toContainText("£1,000");
  await expectViewOnly("Update balance", "Save £300 a month", "Add one-off");
  await expect(checkbox(page, "Hotel paid")).toBeDisabled();
  await openTab(page, "Leave");
  await expectDays(page, "Left on 31 Dec: 18 days");
  await expectViewOnly("Add other leave", "Rome");

  await openTab(page, "Friends");
  await expect(page.getByText("Friend is going")).toBeVisible();
  await expectViewOnly("Paste a link");

  await openTab(page, "History");
  await expect(page.getByRole("heading", { name: "History" })).toBeVisible();
  await rowOf(page, "Oslo").click();
  await expectViewOnly("Change photo", "Delete trip");
});

test("a server that hangs brings the banner, which goes by itself", async ({ page, openAs }) => {
  await openAs((await plannerWithRome()).planner, { now });
  await expectStored(page, "Rome");
  await page.route(GET_PLAN, () => {});
  await Promise.all([page.waitForRequest(GET_PLAN), page.reload()]);
  await expect(rowOf(page, "Rome")).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(banner(page)).toBeVisible();
  await expect(button(page, "Plan a trip")).toBeDisabled();

  await page.unroute(GET_PLAN);
  await expect(banner(page)).toBeHidden();
  await expect(button(page, "Plan a trip")).toBeEnabled();
});

test("a form keeps what was typed when the connection drops, and saves later", async ({
  page,
  openAs,
}) => {
  const { planner, tripId } = await plannerWithRome();
  await openAs(planner, onTrip(tripId));
  await press(page, "Add cost");
  await fill(page, { "What is it for?": "Ferry" });
  await page.context().setOffline(true);
  await expect(page.getByRole("alert")).toContainText("You’re offline");
  await expect(button(page, "Save")).toBeDisabled();
  await fill(page, { Amount: "45" });
  await expect(field(page, "What is it for?")).toHaveValue("Ferry");

  await page.context().setOffline(false);
  await save(page);
  expect((await tripOf(planner, tripId)).costs).toMatchObject([{ label: "Ferry", amount: 45_00 }]);
});

test("opening, a new page, a return to the app and a write each refresh with one request", async ({
  page,
  openAs,
}) => {
  const { planner, tripId } = await plannerWithRome();
  const requests = [];
  page.on("request", (request) => {
    if (request.url().startsWith(`${stack.url}/rest/`))
      requests.push(request.url().split("/").pop());
  });

  await openAs(planner, { now });
  await expect(rowOf(page, "Rome")).toBeVisible();
  expect(requests.splice(0)).toEqual(["get_plan"]);

  async function expectRefresh(label, cause, ...writes) {
    await addCost(planner, tripId, { label });
    await cause();
    await expect(rowOf(page, label)).toBeVisible();
    expect(requests.splice(0)).toEqual([...writes, "get_plan"]);
  }
  await expectRefresh("Hotel", () => rowOf(page, "Rome").click());
  await expectRefresh("Ferry", () => returnToApp(page));
  await expectRefresh("Train", () => page.reload());
  await expectRefresh("Taxi", () => press(page, "Edit trip").then(() => save(page)), "edit_trip");
});

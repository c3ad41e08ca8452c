import { expect, test } from "../support/journey";
import { addCost, addTrip, befriend, newPlanner } from "../support/plans";
import { setRates } from "../support/rates";
import { button, now, onTrip, today } from "../support/trip-screens";

test.use({ viewport: { width: 320, height: 568 } });

test("New trip fits the screen without scrolling", async ({ page, openAs }) => {
  await openAs(await newPlanner({ today }), { path: "/new-trip", now });
  await expect(button(page, "Save")).toBeInViewport({ ratio: 1 });
});

test("the largest amount wraps below its label", async ({ page, openAs }) => {
  await setRates();
  const planner = await newPlanner({ today, currency: "INR" });
  const tripId = await addTrip(planner);
  await addCost(planner, tripId, { amount: 999_999_999_00, currency: "GBP" });
  await openAs(planner, onTrip(tripId));

  const row = button(page, /^Hotel/);
  const labelBox = await row.getByText("Hotel").boundingBox();
  const amountBox = await row.getByText("₹").boundingBox();
  expect(amountBox!.y).toBeGreaterThan(labelBox!.y + labelBox!.height);
});

test("a friend's long name is not clipped by the trip card", async ({ page, openAs }) => {
  const planner = await newPlanner();
  const friend = await newPlanner({ name: "W".repeat(40) });
  await addTrip(friend);
  await befriend(planner, friend);
  await openAs(planner, { path: "/friends" });
  await expect(page.getByText(/ is going$/)).toBeInViewport({ ratio: 1 });
});

import { expect, expectAccessible, test } from "../support/journey";
import { addCost, addStay, addTrip, newPlanner, tripOf } from "../support/plans";
import {
  answer,
  button,
  expectFigure,
  field,
  fill,
  now,
  onTrip,
  press,
  save,
  today,
} from "../support/trip-screens";

test("check 9: stays of 800 and 1,200 make a total of 2,000", async ({ page, openAs }) => {
  await openAs(await newPlanner({ today }), { path: "/new-trip", now });
  await save(page, { "Where to?": "Rome", "First day": "2027-06-07", Budget: "800" });
  await press(page, "Add stay");
  await expect(field(page, "First day")).toHaveValue("2027-06-14");
  await expectAccessible(page);
  await save(page, { Place: "Naples", Budget: "1,200" });
  await expectFigure(page, "Trip total", "£2,000");
  await expect(button(page, "Naples 14–17 Jun · 3 nights £1,200")).toBeVisible();
});

test("check 12: an overlapping stay is refused, naming the one it clashes with", async ({
  page,
  openAs,
  errors,
}) => {
  errors.allow(/status of 400.*save_stay/);
  const planner = await newPlanner({ today });
  const tripId = await addTrip(planner);
  await openAs(planner, onTrip(tripId));
  await press(page, "Add stay");
  await fill(page, { Place: "Naples", "First day": "2027-06-10" });
  await press(page, "Save");
  await expect(page.getByRole("alert")).toHaveText(
    "These dates overlap your stay in Rome (7–11 Jun 2027).",
  );

  // Only the server knows of a stay that another device has just added.
  await addStay(planner, tripId, {
    place: "Capri",
    start_date: "2027-06-12",
    end_date: "2027-06-15",
  });
  await fill(page, { "First day": "2027-06-11" });
  await expect(page.getByRole("alert")).toBeHidden();
  await press(page, "Save");
  await expect(page.getByRole("alert")).toContainText("These dates overlap your stay in Capri");

  await save(page, { "First day": "2027-06-15" });
  const { stays } = await tripOf(planner, tripId);
  expect(stays.map(({ place }) => place)).toEqual(["Rome", "Capri", "Naples"]);
});

test("leave days that were set stay, and new dates offer their count", async ({ page, openAs }) => {
  const planner = await newPlanner({ today });
  await openAs(planner, onTrip(await addTrip(planner, { leave_days: 4 })));
  await press(page, /^Rome/);
  await fill(page, { "First day": "2027-07-05" });
  await expect(field(page, "Last day")).toHaveValue("2027-07-09");
  await save(page, { "First day": "2027-07-01" });
  await expect(page.getByText("1–9 Jul 2027 · 4 days of leave")).toBeVisible();
  await press(page, "Follow the dates: 7 days");
  await expect(page.getByText("1–9 Jul 2027 · 7 days of leave")).toBeVisible();
});

test("adding a stay from Edit trip keeps what was typed there", async ({ page, openAs }) => {
  const planner = await newPlanner({ today });
  await openAs(planner, onTrip(await addTrip(planner)));
  await press(page, "Edit trip");
  await fill(page, { Title: "Italy" });
  await press(page, "Add stay");
  await fill(page, { Place: "Naples" });
  await press(page, "Save");
  await expect(field(page, "Place")).toBeHidden();
  await expect(field(page, "Leave days")).toHaveValue("6");
  await save(page);
  await expect(page.getByRole("heading", { name: "Italy" })).toBeVisible();
});

test("deleting a stay keeps its costs, and the last stay can't go", async ({ page, openAs }) => {
  const planner = await newPlanner({ today });
  const tripId = await addTrip(planner);
  const stay_id = await addStay(planner, tripId, {
    start_date: "2027-06-11",
    end_date: "2027-06-14",
    budget: 500_00,
  });
  await addCost(planner, tripId, { stay_id });
  await openAs(planner, onTrip(tripId));
  await press(page, /^Naples .* £100 over budget/);
  await press(page, "Delete");
  await answer(page, "Delete Naples?", "Delete");
  await expect(page.getByText("Naples")).toHaveCount(0);
  await expect(button(page, "Hotel Due 10 Mar £600 all yours")).toBeVisible();

  await press(page, /^Rome/);
  await expect(field(page, "Place")).toHaveValue("Rome");
  await expect(button(page, "Delete")).toBeHidden();
});

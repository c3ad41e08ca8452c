// The limits that the journeys of each form don't reach.
import { LIMITS } from "@leeway/core";
import { sql } from "../support/database";
import { expect, test } from "../support/journey";
import { loadTrips } from "../support/load-trips";
import { addTrip, newPlanner, tripOf } from "../support/plans";
import { field, fill, now, press, today } from "../support/trip-screens";

async function expectRefusal(page, typed, ...sentences) {
  await fill(page, typed);
  await press(page, "Save");
  await expect(page.getByRole("dialog").getByRole("alert")).toHaveText(sentences);
  for (const [label, text] of Object.entries(typed))
    await expect(field(page, label)).toHaveValue(text);
}

test.beforeEach(({ errors }) => errors.allow(/status of 400/));

test("dates before 2000, a long title and a 501st trip are refused by name", async ({
  page,
  openAs,
}) => {
  const planner = await newPlanner({ today });
  await loadTrips([planner.id], { trips: LIMITS.tripsPerUser, costs: 0, today });
  await openAs(planner, { path: "/new-trip", now });
  await press(page, /^Photo, title and leave/);
  await expectRefusal(
    page,
    { "Where to?": "Oslo", "First day": "1999-12-31", Title: "x".repeat(61) },
    "Choose a date from 2000 to 2099.",
    "Choose a date.",
    "Use at most 60 characters. This has 61.",
  );
  await expectRefusal(
    page,
    { "First day": "2027-09-06", Title: "" },
    "You can have at most 500 trips. Delete or leave one first.",
  );
});

test("dates after 2099, a long label and a 10,001st cost are refused by name", async ({
  page,
  openAs,
}) => {
  const planner = await newPlanner({ today });
  await loadTrips([planner.id], { trips: 20, costs: LIMITS.costsPerUser, today });
  await openAs(planner, { path: `/edit-cost?tripId=${await addTrip(planner)}`, now });
  await expectRefusal(
    page,
    { "What is it for?": "x".repeat(81), Amount: "20", Due: "2100-01-01" },
    "Use at most 80 characters. This has 81.",
    "Choose a date from 2000 to 2099.",
  );
  await expectRefusal(
    page,
    { "What is it for?": "Taxi", Due: "2099-12-31" },
    "You can have at most 10,000 costs across your trips.",
  );
});

test("a 101st stay is refused by name", async ({ page, openAs }) => {
  const planner = await newPlanner({ today });
  const tripId = await addTrip(planner);
  await sql`
    insert into stays (id, trip_id, place, start_date, end_date, budget, currency)
    select gen_random_uuid(), ${tripId}, 'Hut', date '2027-07-01' + n, date '2027-07-02' + n, 0, 'GBP'
    from generate_series(2, ${LIMITS.staysPerTrip}::int) n`;
  await openAs(planner, { path: `/edit-stay?tripId=${tripId}`, now });
  await expectRefusal(page, { Place: "Capri" }, "A trip can have at most 100 stays.");
});

test("a 51st member is refused by name", async ({ page, openAs }) => {
  const owner = await newPlanner({ today });
  const tripId = await addTrip(owner);
  await sql.begin(async (sql) => {
    const crowd = await sql`
      with signed_up as (
        insert into auth.users (id, email)
        select gen_random_uuid(), gen_random_uuid() || '@example.com'
        from generate_series(2, ${LIMITS.membersPerTrip}::int) returning id, email
      )
      insert into users (id, email, display_name, home_currency)
      select id, email, 'Companion', 'GBP' from signed_up returning id`;
    for (const { id } of crowd) await sql`select private.add_member(${tripId}, ${id}, null)`;
  });
  const { inviteCode } = await tripOf(owner, tripId);
  await openAs(await newPlanner({ today }), { path: `/join-trip?code=${inviteCode}`, now });
  await press(page, "Join trip");
  await expect(page.getByRole("alert")).toHaveText("A trip can have at most 50 members.");
});

import { sql } from "../support/database";
import { expectDeviceCleared } from "../support/device";
import { expect, expectAccessible, test } from "../support/journey";
import { rowOf } from "../support/leave-screens";
import { addTrip, join, newPlanner, planOf, tripOf } from "../support/plans";
import { fill, press, save } from "../support/trip-screens";

const inSettings = { path: "/settings" };
const SESSION_ALREADY_GONE = /403.*\/logout/;
const signIns = (user) => sql`select from auth.users where id = ${user.id}`;

test("a new name is saved, and a new password signs in", async ({ page, openAs }) => {
  const planner = await newPlanner();
  await openAs(planner, inSettings);
  await rowOf(page, "Name Planner").click();
  await save(page, { "Your name": "  Organiser " });
  expect((await planOf(planner)).profile.name).toBe("Organiser");

  await rowOf(page, "Password").click();
  await fill(page, { "New password": "short" });
  await press(page, "Save");
  await expect(page.getByText("Use at least 8 characters.")).toBeVisible();
  await expect(page.getByText("The two passwords are not the same.")).toBeVisible();
  await expectAccessible(page);
  await save(page, { "New password": "a longer phrase", "New password again": "a longer phrase" });
  await expect(page.getByText("Password saved")).toBeVisible();

  await press(page, "Sign out");
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expectDeviceCleared(page, planner);
  await press(page, "Use a password instead");
  await fill(page, { Email: planner.email, Password: "a longer phrase" });
  await press(page, "Sign in");
  await expect(page.getByRole("heading", { name: "Plan your first trip" })).toBeVisible();
});

test("offline, settings can't be changed but signing out works", async ({
  page,
  openAs,
  errors,
}) => {
  errors.allow(/ERR_INTERNET_DISCONNECTED/);
  const planner = await newPlanner();
  await openAs(planner, inSettings);
  await expect(rowOf(page, "Monthly saving")).toBeEnabled();
  await page.context().setOffline(true);
  for (const row of ["Balance", "Monthly saving", "Allowance", "Password", "Delete account"])
    await expect(rowOf(page, row)).toBeDisabled();
  await press(page, "Sign out");
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expectDeviceCleared(page, planner);
});

test("deletion says what becomes of each trip, and passes a shared one on", async ({
  page,
  openAs,
  errors,
}) => {
  errors.allow(SESSION_ALREADY_GONE);
  const [owner, member] = [await newPlanner(), await newPlanner({ name: "Companion" })];
  const shared = await addTrip(owner);
  await join(member, owner, shared);
  await join(owner, member, await addTrip(member, { title: "Oslo" }));
  await addTrip(owner, { title: "Kyoto" });
  await openAs(owner, inSettings);

  await press(page, "Delete account");
  const sheet = page.getByRole("dialog");
  await expect(sheet).toContainText("1 trip is deleted, with its costs and photosKyoto");
  await expect(sheet).toContainText("1 trip gets a new ownerRome goes to Companion");
  await expect(sheet).toContainText("You leave 1 tripOslo");
  await expectAccessible(page);
  await press(page, "Delete my account");
  await press(page, "Delete");

  await expectDeviceCleared(page, owner);
  expect(await signIns(owner)).toHaveLength(0);
  expect((await tripOf(member, shared)).members).toEqual([
    { seat: 1, name: "Companion", role: "owner" },
  ]);
});

for (const [rowTitle, fieldLabel] of [
  ["Monthly saving", "Monthly saving"],
  ["Name", "Your name"],
  ["Password", "New password"],
]) {
  test(`the ${rowTitle} sheet focuses its first field`, async ({ page, openAs }) => {
    await openAs(await newPlanner(), inSettings);
    await rowOf(page, rowTitle).click();
    await expect(page.getByLabel(fieldLabel, { exact: true })).toBeFocused();
  });
}

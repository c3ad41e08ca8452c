import type { Route } from "@playwright/test";
import { signIn } from "../support/device";
import { expect, expectAccessible, test } from "../support/journey";
import { rowOf } from "../support/leave-screens";
import { button, press } from "../support/trip-screens";
import { chooseBuiltIn, expectCover, photoSheet, photoTrip, pickFile } from "./photo-helpers";

const UPLOAD = "**/storage/v1/object/trip-photos/*/*";
const REMOVAL = "**/storage/v1/object/trip-photos";
const SETTING = "**/rpc/set_trip_photo";

const chooseCanyon = (page) => chooseBuiltIn(page, "Red canyon");

const WRITES = [
  { write: "the upload", url: UPLOAD, choose: pickFile },
  { write: "setting an uploaded photo", url: SETTING, choose: pickFile },
  { write: "setting a built-in photo", url: SETTING, choose: chooseCanyon },
];

const FAULTS = [
  { fault: "a lost request", says: "can’t reach", strike: (route: Route) => route.abort() },
  {
    fault: "a lost reply",
    says: "can’t reach",
    strike: (route: Route) => route.fetch().then(() => route.abort()),
  },
  {
    fault: "a 500",
    says: "went wrong on the server",
    strike: (route: Route) => route.fulfill({ status: 500, json: {} }),
  },
];

test.beforeEach(({ errors }) => errors.allow(/Failed to load resource/));

async function expectRetryWorks(page, trip) {
  const meanwhile = await trip.photoUrl();
  if (meanwhile) expect(await trip.files(), "the photo in use has its file").toContain(meanwhile);

  await press(page, "Try again");
  await expect(photoSheet(page)).toBeHidden();
  const url = await trip.photoUrl();
  expect(url ?? "").not.toContain("first.jpg");
  expect(await trip.files()).toEqual(url ? [url] : []);
  await expectCover(rowOf(page, "Rome"), url ?? "red-canyon");
}

for (const { write, url, choose } of WRITES) {
  for (const { fault, says, strike } of FAULTS) {
    test(`${fault} in ${write} is shown, and loses nothing`, async ({ page, openAs }) => {
      const trip = await photoTrip({ uploaded: true });
      await openAs(trip.owner, trip.onSheet);
      await page.route(url, strike);
      await choose(page);
      await expect(page.getByRole("alert")).toContainText(says);
      await page.unroute(url);
      await expectRetryWorks(page, trip);
    });
  }

  test(`${write} waits out a session that has ended`, async ({ page, openAs }) => {
    const trip = await photoTrip({ uploaded: true });
    await openAs(trip.owner, trip.onSheet);
    await expectCover(photoSheet(page), "first.jpg");
    await page.route(url, (route) =>
      route.fulfill({ status: url === UPLOAD ? 400 : 401, json: { message: "jwt expired" } }),
    );
    await page.route(/grant_type=refresh_token/, (route) =>
      route.continue({ postData: { refresh_token: "withdrawn000" } }),
    );
    await choose(page);
    await expect(page.getByRole("alert")).toContainText("You were signed out");
    await page.unrouteAll();

    await press(page, "Sign in again");
    await signIn(page, { password: trip.owner.password });
    await expect(page.getByRole("alert")).toHaveText("Couldn’t finish changing the photoTry again");
    await expectRetryWorks(page, trip);
  });
}

test("a failed upload keeps the stock photo, and offers a retry", async ({ page, openAs }) => {
  const trip = await photoTrip();
  await page.route(UPLOAD, (route) => route.abort());
  await openAs(trip.owner, trip.onSheet);
  await pickFile(page);
  await expect(page.getByRole("alert")).toContainText("Couldn’t finish changing the photo");
  await expectCover(photoSheet(page), "tea-hills");
  await expect(page.getByRole("radio", { name: "Tea hills" })).toBeChecked();
  await expectAccessible(page);
  await page.unroute(UPLOAD);
  await expectRetryWorks(page, trip);
  expect(await trip.files()).toHaveLength(1);
});

test("an old photo that could not be deleted is owned up to", async ({ page, openAs }) => {
  const trip = await photoTrip({ uploaded: true });
  await page.route(REMOVAL, (route) => route.abort());
  await openAs(trip.owner, trip.onSheet);
  await chooseCanyon(page);
  await expect(photoSheet(page)).toBeHidden();
  await expect(page.getByText("Photo changed, but the old one couldn’t be deleted")).toBeVisible();
  await page.unroute(REMOVAL);
  await press(page, "Try again");
  await expect.poll(trip.files).toEqual([]);
  await expectCover(rowOf(page, "Rome"), "red-canyon");
});

test("a slow upload does not overtake a later choice", async ({ page, openAs }) => {
  const trip = await photoTrip();
  await openAs(trip.owner, { ...trip.onSheet, path: `/edit-trip?tripId=${trip.id}` });
  const upload = new Promise<Route>((hold) => void page.route(UPLOAD, hold));
  await press(page, "Change photo");
  await pickFile(page);
  const held = await upload;
  await photoSheet(page).getByRole("button", { name: "Close" }).click();
  await press(page, "Change photo");
  await chooseCanyon(page);
  await held.fulfill({ response: await held.fetch() });
  await expect(photoSheet(page)).toBeHidden();
  await expectCover(button(page, "Change photo"), "red-canyon");
  expect(await trip.files()).toEqual([]);
});

test("offline, the photo can't be changed until the connection is back", async ({
  page,
  openAs,
}) => {
  const trip = await photoTrip();
  await openAs(trip.owner, trip.onSheet);
  await expectCover(photoSheet(page), "tea-hills");
  await page.context().setOffline(true);
  await expect(page.getByRole("alert")).toContainText("You’re offline");
  await expect(button(page, "Choose from your library")).toBeDisabled();
  await expect(page.getByRole("radio", { disabled: false })).toHaveCount(0);
  await page.context().setOffline(false);
  await expect(button(page, "Choose from your library")).toBeEnabled();
});

import { LIMITS } from "@leeway/core";
import { photoAt } from "../api/photo-helpers";
import { expect, expectAccessible, test } from "../support/journey";
import { rowOf } from "../support/leave-screens";
import { addTrip, befriend, call, join, newPlanner, tripOf } from "../support/plans";
import { now } from "../support/sharing";
import { answer, button, dialog, fill, press, save } from "../support/trip-screens";
import {
  cameraJpeg,
  chooseBuiltIn,
  expectCover,
  LATITUDE,
  photoSheet,
  photoTrip,
  pickFile,
} from "./photo-helpers";

test("check 10: a library photo replaces a trip's stock photo", async ({ page, openAs }) => {
  const planner = await newPlanner();
  const tripId = await addTrip(planner);
  await openAs(planner, { now });
  await expectCover(rowOf(page, "Rome"), "/covers/");

  await rowOf(page, "Rome").click();
  await press(page, "Edit trip");
  await fill(page, { Title: "Italy" });
  await expectAccessible(page);
  await press(page, "Change photo");
  await expect(photoSheet(page).getByRole("radio", { checked: true })).toHaveCount(1);
  const original = await cameraJpeg(page);
  expect(original.length).toBeGreaterThan(LIMITS.photoBytes);
  await pickFile(page, original);
  await expect(photoSheet(page)).toBeHidden({ timeout: 45_000 });
  await save(page);
  await press(page, "Back");

  const url = (await tripOf(planner, tripId)).photoUrl!;
  expect(url).toMatch(new RegExp(`/trip-photos/${tripId}/[0-9a-f-]{14}4[0-9a-f-]{21}\\.jpg$`));
  await expectCover(rowOf(page, "Italy"), url);
  await expect(rowOf(page, "Italy").locator("img")).toHaveJSProperty("naturalWidth", 1200);
  await expect(rowOf(page, "Italy").locator("img")).toHaveJSProperty("naturalHeight", 1600);
  const stored = (await photoAt(url))!;
  expect(stored.toString("hex", 0, 3)).toBe("ffd8ff");
  expect(stored.length).toBeLessThan(1_000_000);
  expect([original.includes(LATITUDE), stored.includes(LATITUDE)]).toEqual([true, false]);
  expect(stored.includes("Exif\0\0")).toBe(false);
});

test("a replaced photo leaves no file behind", async ({ page, openAs }) => {
  const trip = await photoTrip({ uploaded: true });
  const first = await trip.photoUrl();
  await openAs(trip.owner, trip.onSheet);
  await expectCover(photoSheet(page), first);
  await expectAccessible(page);
  await pickFile(page);
  await expect(photoSheet(page)).toBeHidden();
  expect(await trip.files()).toEqual([await trip.photoUrl()]);
  expect(await photoAt(first)).toBeNull();
});

test("choosing a built-in photo leaves no file behind", async ({ page, openAs }) => {
  const trip = await photoTrip({ uploaded: true });
  await openAs(trip.owner, trip.onSheet);
  await chooseBuiltIn(page, "Red canyon");
  await expect(photoSheet(page)).toBeHidden();
  await expectCover(rowOf(page, "Rome"), "red-canyon");
  expect(await trip.files()).toEqual([]);
});

test("a deleted trip leaves no file behind", async ({ page, openAs }) => {
  const trip = await photoTrip({ uploaded: true });
  expect(await trip.files()).toHaveLength(1);
  await openAs(trip.owner, { path: `/edit-trip?tripId=${trip.id}`, now });
  await expectCover(button(page, "Change photo"), await trip.photoUrl());
  await press(page, "Delete");
  await answer(page, "Delete Rome?", "Delete");
  await expect(page.getByText("Plan your first trip")).toBeVisible();
  expect(await trip.files()).toEqual([]);
});

test("the last member's leaving removes the photo, with a stale member list", async ({
  page,
  openAs,
}) => {
  const trip = await photoTrip({ uploaded: true });
  const member = await newPlanner();
  await join(member, trip.owner, trip.id);
  await openAs(trip.owner, { path: `/trip/${trip.id}`, now });
  await press(page, "Leave trip");
  await call(member, "leave_trip", { trip_id: trip.id, today: member.today });

  await answer(page, "Leave Rome?", "Leave trip");
  await expect(page.getByText("Plan your first trip")).toBeVisible();
  expect(await trip.files()).toEqual([]);
});

test("a file that is no image is refused, and another can be picked", async ({ page, openAs }) => {
  const trip = await photoTrip();
  await openAs(trip.owner, trip.onSheet);
  for (const claimedType of ["application/pdf", "image/jpeg"]) {
    await pickFile(page, Buffer.from("%PDF-1.7 A boarding pass"), claimedType);
    await expect(page.getByRole("alert")).toContainText("That file can’t be read as a photo");
  }
  await expectCover(photoSheet(page), "tea-hills");
  await expectAccessible(page);
  expect(await trip.files()).toEqual([]);
  await pickFile(page);
  await expectCover(rowOf(page, "Rome"), trip.id);
});

test("a member and a friend see the photo, and can't change it", async ({ openAnother }) => {
  const { owner, id, onSheet, photoUrl } = await photoTrip({ uploaded: true });
  const [companion, friend] = [await newPlanner(), await newPlanner()];
  await join(companion, owner, id);
  await befriend(friend, owner);

  const friendPage = await openAnother(friend, { path: "/friends", now });
  await expectCover(friendPage.getByRole("article"), await photoUrl());

  const page = await openAnother(companion, { now });
  await expectCover(rowOf(page, "Rome"), await photoUrl());
  await rowOf(page, "Rome").click();
  await press(page, "Edit trip");
  await expect(dialog(page, "Edit trip")).toBeVisible();
  await expect(button(page, "Change photo")).toBeHidden();
  await page.goto(onSheet.path);
  await expect(photoSheet(page)).toContainText("Only the trip’s owner");
  await expect(page.getByRole("radio")).toHaveCount(0);
});

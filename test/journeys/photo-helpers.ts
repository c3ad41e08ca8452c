import { readFileSync } from "node:fs";
import type { Locator, Page } from "@playwright/test";
import { bucketOf } from "../api/photo-helpers";
import { sql } from "../support/database";
import { expect } from "../support/journey";
import { addTrip, call, newPlanner, tripOf } from "../support/plans";
import { now } from "../support/sharing";
import { dialog, press } from "../support/trip-screens";

const SMALL_JPEG = readFileSync("apps/mobile/assets/covers/alpine-lake.jpg");

export const photoSheet = (page: Page) => dialog(page, "Trip photo");

/** Rome, with the built-in photo of tea hills or else an uploaded one. */
export async function photoTrip({ uploaded = false } = {}) {
  const owner = await newPlanner();
  const id = await addTrip(owner, { stock_photo_key: "tea-hills" });
  const addressOf = (path: string) => bucketOf(owner).getPublicUrl(path).data.publicUrl;
  if (uploaded) {
    await bucketOf(owner).upload(`${id}/first.jpg`, SMALL_JPEG, { contentType: "image/jpeg" });
    await call(owner, "set_trip_photo", { trip_id: id, photo_url: addressOf(`${id}/first.jpg`) });
  }
  return {
    owner,
    id,
    onSheet: { path: `/edit-photo?tripId=${id}`, now },
    photoUrl: async () => (await tripOf(owner, id)).photoUrl!,
    /** The address of every file in its folder. */
    files: async () =>
      (await sql`select name from storage.objects where name like ${`${id}/%`}`).map(({ name }) =>
        addressOf(name),
      ),
  };
}

export async function pickFile(page: Page, buffer: Buffer = SMALL_JPEG, mimeType = "image/jpeg") {
  const chooser = page.waitForEvent("filechooser");
  await press(page, "Choose from your library");
  await (await chooser).setFiles({ name: "IMG_0001", mimeType, buffer });
}

export const chooseBuiltIn = (page: Page, name: string) =>
  page.getByRole("radio", { name }).click();

/** The first picture within `holder` has this in its address, and has loaded. */
export const expectCover = (holder: Locator, address: string) =>
  expect
    .poll(() =>
      holder
        .locator("img")
        .first()
        .evaluate((image: HTMLImageElement) => (image.naturalWidth > 0 ? image.src : "")),
    )
    .toContain(address);

// prettier-ignore
const EXIF = Buffer.from([
  "ffe1 0064 457869660000 4d4d002a 00000008",
  "0002 0112 0003 00000001 00060000", // Orientation: turned a quarter
  "8825 0004 00000001 00000026 00000000", // Where the GPS fields are
  "0002 0001 0002 00000002 4e000000", // North
  "0002 0005 00000003 00000044 00000000", // Latitude, which follows
  "00000029 00000001 00000035 00000001 00000019 00000001", // 41° 53′ 25″
].join("").replaceAll(" ", ""), "hex");

export const LATITUDE = EXIF.subarray(-24);

/** As from a phone held upright: 4,000 × 3,000 pixels on their side, and where they were taken. */
export async function cameraJpeg(page: Page) {
  const base64 = await page.evaluate(async (source) => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 4000, height: 3000 });
    const image = Object.assign(new Image(), { src: `data:image/jpeg;base64,${source}` });
    await image.decode();
    const pen = canvas.getContext("2d")!;
    pen.fillStyle = pen.createPattern(image, "repeat")!;
    pen.fillRect(0, 0, canvas.width, canvas.height);
    return canvas.toDataURL("image/jpeg", 1).split(",")[1];
  }, SMALL_JPEG.toString("base64"));
  const jpeg = Buffer.from(base64, "base64");
  return Buffer.concat([jpeg.subarray(0, 2), EXIF, jpeg.subarray(2)]);
}

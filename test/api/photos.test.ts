import { randomUUID } from "node:crypto";
import { LIMITS } from "@leeway/core";
import { expect, test } from "vitest";
import { addTrip, call, tripOf } from "../support/plans";
import { stack } from "../support/stack";
import { expectRefusal, tripWith } from "./helpers";
import { bucketOf, photoAt, uploadPhoto } from "./photo-helpers";

test("the owner's upload becomes the cover, and opens by its address until removed", async () => {
  const { owner, trip_id } = await tripWith(0);
  const { url, path, bytes } = await uploadPhoto(owner, trip_id);
  await call(owner, "set_trip_photo", { trip_id, photo_url: url });
  expect((await tripOf(owner, trip_id)).photoUrl).toBe(url);
  expect(await photoAt(url)).toEqual(bytes);

  await call(owner, "set_trip_photo", { trip_id, stock_photo_key: "ski-slope" });
  await bucketOf(owner).remove([path]);
  expect(await tripOf(owner, trip_id)).toMatchObject({
    photoUrl: null,
    stockPhotoKey: "ski-slope",
  });
  expect(await photoAt(url)).toBeNull();
});

test("a cover must be in the trip's own folder", async () => {
  const { owner, trip_id } = await tripWith(0);
  const bucket = `${stack.url}/storage/v1/object/public/trip-photos`;
  for (const photo_url of [
    "",
    `${stack.url}/a.jpg`,
    `${bucket}/${randomUUID()}/a.jpg`,
    `${bucket}/${trip_id}/../a.jpg`,
    `${bucket}/${trip_id}/..`,
    `${stack.url}/?${bucket}/${trip_id}/a.jpg`,
  ]) {
    await expectRefusal(call(owner, "set_trip_photo", { trip_id, photo_url }), "photo_invalid");
  }
  await expectRefusal(addTrip(owner, { stock_photo_key: "../x" }), "photo_invalid");
});

test("only images of up to 5 MB are stored, directly in a trip's folder", async () => {
  const { owner, trip_id } = await tripWith(0);
  const refusal = async (...args) => (await uploadPhoto(owner, ...args)).error?.message;
  expect(await refusal(trip_id, { size: LIMITS.photoBytes })).toBeUndefined();
  expect(await refusal(trip_id, { contentType: "text/html" })).toMatch(/mime/i);
  expect(await refusal(trip_id, { contentType: "image/svg+xml" })).toMatch(/mime/i);
  expect(await refusal(`${trip_id}/deeper`)).toMatch(/row-level security/);
  expect(await refusal("elsewhere")).toMatch(/row-level security/);
  // Last, since a server that stops reading an upload can't reuse the connection.
  expect(await refusal(trip_id, { size: LIMITS.photoBytes + 1 })).toMatch(/size/i);
});

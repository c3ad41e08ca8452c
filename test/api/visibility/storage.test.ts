import { expect, test } from "vitest";
import { bucketOf, photoAt, uploadPhoto } from "../photo-helpers";
import { buildWorld, ROLES } from "./world";

const { people, ids, photo } = await buildWorld();

test("the owner lists the trip's folder", async () => {
  expect((await bucketOf(people.owner).list(ids.trip_id)).data).toHaveLength(1);
});

test.each(ROLES.slice(1))("a %s can't list, add, replace or remove its photos", async (role) => {
  const bucket = bucketOf(people[role]);
  for (const folder of ["", ids.trip_id])
    expect((await bucket.list(folder)).data ?? []).toEqual([]);
  expect((await uploadPhoto(people[role], ids.trip_id)).error).not.toBeNull();
  await bucket.upload(photo.path, Buffer.from("other"), {
    contentType: "image/jpeg",
    upsert: true,
  });
  await bucket.remove([photo.path]);
  expect(await photoAt(photo.url)).toEqual(photo.bytes);
});

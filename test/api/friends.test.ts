import { beforeEach, expect, test } from "vitest";
import {
  addCost,
  addTrip,
  befriend,
  call,
  invoke,
  join,
  newPlanner,
  planOf,
} from "../support/plans";
import { expectRefusal, on, repeated, tripWith } from "./helpers";

let user, friend, token;

beforeEach(async () => {
  [user, friend] = await Promise.all([newPlanner(), newPlanner({ name: "Friend" })]);
  token = (await planOf(friend)).friendToken;
});

const preview = (viewer) => call(viewer, "preview_friend_link", { token });
const titlesFor = async (viewer) => (await planOf(viewer)).friendTrips.map((trip) => trip.title);

test("a link makes one friendship, for both sides", async () => {
  expect(await preview(user)).toEqual({ name: "Friend", ownLink: false, alreadyFriends: false });
  const added = await repeated(() => invoke(user, "add-friend", { token: token.toUpperCase() }));
  expect(added).toEqual({ id: friend.id, name: "Friend" });
  expect((await planOf(user)).friends).toEqual([added]);
  expect((await planOf(friend)).friends).toEqual([{ id: user.id, name: "Planner" }]);
  expect(await preview(user)).toMatchObject({ alreadyFriends: true });
});

test("one's own link says so", async () => {
  expect(await preview(friend)).toMatchObject({ ownLink: true });
  await expectRefusal(invoke(friend, "add-friend", { token }), "own_link");
});

test("a replaced link stops working, and friends stay", async () => {
  await befriend(user, friend);
  await call(friend, "replace_friend_link", { token });
  await expectRefusal(preview(user), "link_not_found");
  await expectRefusal(invoke(user, "add-friend", { token }), "link_not_found");
  expect((await planOf(user)).friends).toHaveLength(1);
});

test("either side can end it, and it can be made again", async () => {
  await addTrip(friend);
  for (const [ender, other] of [
    [user, friend],
    [friend, user],
  ]) {
    await befriend(user, friend);
    expect(await titlesFor(user)).toEqual(["Rome"]);
    await repeated(() => call(ender, "end_friendship", { friend_id: other.id }));
    expect(await planOf(user)).toMatchObject({ friends: [], friendTrips: [] });
  }
});

test("a trip that a friend joined shows where and when, and no stranger", async () => {
  const { owner, trip_id } = await tripWith(0, { budget: 800_00, leave_days: 3 });
  await addCost(owner, trip_id);
  await join(friend, owner, trip_id);
  await befriend(user, friend);
  expect((await planOf(user)).friendTrips).toEqual([
    {
      id: trip_id,
      title: "Rome",
      photoUrl: null,
      stockPhotoKey: null,
      stays: [{ place: "Rome", start: "2055-06-07", end: "2055-06-11" }],
      friendIds: [friend.id],
    },
  ]);
});

test("a trip that is over is hidden, even from a device whose clock is set back", async () => {
  await befriend(user, friend);
  await addTrip(friend);
  await addTrip(friend, { title: "Past", start_date: "2020-05-01", end_date: "2020-05-03" });
  expect(await titlesFor(on("2020-01-01", user))).toEqual(["Rome"]);
  expect(await titlesFor(on("2055-06-11", user))).toEqual(["Rome"]);
  expect(await titlesFor(on("2055-06-12", user))).toEqual([]);
});

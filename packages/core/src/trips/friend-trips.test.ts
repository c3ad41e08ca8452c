import { expect, test } from "vitest";
import { friendOutings } from "./friend-trips";

const friends = [
  { id: "a", name: "Companion" },
  { id: "b", name: "Friend" },
];

const trip = (title: string, ...stays: [string, string, string][]) => ({
  id: title,
  title,
  photoUrl: null,
  stockPhotoKey: null,
  friendIds: ["b"],
  stays: stays.map(([place, start, end]) => ({ place, start, end })),
});

test("trips fall under their month, those under way under this one, and ended ones go", () => {
  const friendTrips = [
    trip("Ended", ["Oslo", "2026-12-20", "2027-01-06"]),
    trip("Under way", ["Lima", "2026-12-28", "2027-01-07"]),
    trip("This month", ["Rome", "2027-01-30", "2027-02-02"]),
    trip("A year on", ["Nice", "2028-01-03", "2028-01-05"]),
  ];
  const outings = friendOutings({ friends, friendTrips }, "2027-01-07");
  expect(outings.map(({ trip, opensMonth }) => [trip.title, opensMonth])).toEqual([
    ["Under way", "2027-01-07"],
    ["This month", null],
    ["A year on", "2028-01-03"],
  ]);
});

test("a trip names each place once, and only the friends on it", () => {
  const japan = trip(
    "Japan",
    ["Tokyo", "2027-04-01", "2027-04-04"],
    ["Kyoto", "2027-04-04", "2027-04-08"],
    ["Tokyo", "2027-04-08", "2027-04-09"],
  );
  expect(friendOutings({ friends, friendTrips: [japan] }, "2027-01-07")).toMatchObject([
    {
      start: "2027-04-01",
      end: "2027-04-09",
      daysAway: 84,
      places: ["Tokyo", "Kyoto"],
      going: [friends[1]],
    },
  ]);
});

import { expect, test } from "vitest";
import { aStay } from "../../test/builders";
import { clashingStay, isTripTooLong, spanOf, statusOn } from "./trip-dates";

const august = ([from, to]) => aStay(`2027-08-${from}`, `2027-08-${to}`);

test.each([
  [[10, 15], [15, 20], false],
  [[10, 15], [14, 20], true],
  [[10, 20], [12, 14], true],
  [[10, 15], [10, 15], true],
  [[10, 15], [12, 12], true],
  [[12, 12], [12, 12], true],
  [[10, 15], [10, 10], false],
  [[10, 15], [15, 15], false],
])("stays on %j and %j clash: %s", (first, second, clashes) => {
  const [a, b] = [august(first), august(second)];
  expect(clashingStay(a, [b])).toBe(clashes ? b : undefined);
  expect(clashingStay(b, [a])).toBe(clashes ? a : undefined);
});

test("a stay doesn't clash with its saved self, but a new one does", () => {
  const saved = august([10, 15]);
  expect(clashingStay({ ...saved, end: "2027-08-16" }, [saved])).toBeUndefined();
  expect(clashingStay({ start: saved.start, end: saved.end }, [saved])).toBe(saved);
});

test("a trip is ongoing from its first day to its last", () => {
  const span = spanOf([august([10, 15]), august([10, 10])]);
  const statuses = ["09", "10", "15", "16"].map((day) => statusOn(span, `2027-08-${day}`));
  expect(statuses).toEqual(["planned", "ongoing", "ongoing", "past"]);
});

test("a trip may cover 366 days", () => {
  const first = aStay("2027-01-01", "2027-01-02");
  expect(isTripTooLong([first, aStay("2027-12-30", "2028-01-01")])).toBe(false);
  expect(isTripTooLong([first, aStay("2027-12-30", "2028-01-02")])).toBe(true);
});

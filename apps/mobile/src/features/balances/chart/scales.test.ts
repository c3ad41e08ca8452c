import { shiftDays } from "@leeway/core";
import { expect, test } from "vitest";

import { amountScale, PLOT_BOTTOM, PLOT_TOP, timeScale } from "./scales";

const chart = {
  start: "2027-01-07",
  end: "2029-01-07",
  steps: [],
  lowest: 0,
  highest: 0,
  linesDiffer: false,
};

test.each([
  ["a usual plan", -420_00, 4200_00, 100, [0, 1000_00, 2000_00, 3000_00, 4000_00]],
  ["an empty fund", 0, 0, 100, [0, 20_00, 40_00, 60_00, 80_00, 100_00]],
  ["a fund below zero", -1500_00, 0, 100, [-1500_00, -1000_00, -500_00, 0]],
  ["millions of yen", 0, 7_400_000, 1, [0, 2_000_000, 4_000_000, 6_000_000]],
])("%s fits the plot, on an axis of round amounts", (_, lowest, highest, unit, expected) => {
  const { y, amounts } = amountScale({ ...chart, lowest, highest }, unit);
  expect(amounts).toEqual(expected);
  expect(y(highest)).toBeGreaterThanOrEqual(PLOT_TOP);
  expect(y(lowest)).toBeLessThan(PLOT_BOTTOM);
});

test("every day is found again from its place, and the ends hold beyond the edges", () => {
  const { x, days, daysAt } = timeScale(chart, 320);
  for (let day = 0; day <= days; day++) expect(daysAt(x(shiftDays(chart.start, day)))).toBe(day);
  expect([daysAt(-40), daysAt(400)]).toEqual([0, 731]);
});

test("each January and July is marked, unless it would run into Today", () => {
  const later = ["2028-01-01", "2028-07-01", "2029-01-01"];
  expect(timeScale(chart, 320).halfYears).toEqual(["2027-07-01", ...later]);
  const inJune = { ...chart, start: "2027-06-20", end: "2029-06-20" };
  expect(timeScale(inJune, 320).halfYears).toEqual(later);
});

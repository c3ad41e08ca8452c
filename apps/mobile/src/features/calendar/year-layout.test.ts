import { expect, test } from "vitest";

import { layOutYear } from "./year-layout";

test("months stand three across, each row as tall as its longest month", () => {
  const { months, cellWidth, height } = layOutYear(2027, 1, 360);
  expect(cellWidth).toBe(16);
  expect(months.slice(0, 4).map(({ x }) => x)).toEqual([0, 124, 248, 0]);
  // May and August run to six weeks.
  expect([...new Set(months.map(({ y }) => y)), height]).toEqual([0, 104, 224, 344, 448]);
});

test("every day of a leap year has a place of its own", () => {
  const { cells } = layOutYear(2028, 0, 288);
  expect(new Set(cells.map(({ x, y }) => `${x} ${y}`)).size).toBe(366);
});

import { expect, test } from "vitest";
import { monthNumber } from "./day";
import { gridOfMonth } from "./month-grid";

test.each([
  ["Sunday", 0, { column: 0, row: 0 }, { column: 2, row: 4 }],
  ["Monday", 1, { column: 6, row: 0 }, { column: 1, row: 5 }],
  ["Saturday", 6, { column: 1, row: 0 }, { column: 3, row: 4 }],
])("August 2027, in weeks that start on %s", (_name, firstWeekday, first, last) => {
  const grid = gridOfMonth(monthNumber("2027-08-01"), firstWeekday);
  expect(grid[0]).toEqual({ day: "2027-08-01", ...first });
  expect(grid.at(-1)).toEqual({ day: "2027-08-31", ...last });
});

test("February has a 29th only in a leap year", () => {
  expect(gridOfMonth(monthNumber("2027-02-01"), 1)).toHaveLength(28);
  expect(gridOfMonth(monthNumber("2028-02-01"), 1)).toHaveLength(29);
});

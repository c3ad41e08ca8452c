import { expect, test } from "vitest";

import { meetsStop, nextStop } from "./stops";

test("a step goes to the nearest stop, and stays put at either end", () => {
  const stops = [40, 0, 25, 731];
  expect([0, 25, 30, 731].map((from) => nextStop(stops, from, 1))).toEqual([25, 40, 40, 731]);
  expect([0, 25, 30, 731].map((from) => nextStop(stops, from, -1))).toEqual([0, 0, 25, 40]);
});

test("a stop is felt once, on reaching or passing it in either direction", () => {
  expect([meetsStop([40], 38, 40), meetsStop([40], 38, 43), meetsStop([40], 43, 38)]).not.toContain(
    false,
  );
  expect([meetsStop([40], 40, 40), meetsStop([40], 40, 43), meetsStop([40], 30, 39)]).not.toContain(
    true,
  );
});

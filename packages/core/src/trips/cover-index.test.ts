import fc from "fast-check";
import { expect, test } from "vitest";
import { groupedBy } from "../group-by";
import { coverIndex } from "./cover-index";

test("an id keeps its cover from one release to the next", () => {
  expect(coverIndex("foobar", 2 ** 32)).toBe(0xbf9cf968);
});

test("ids spread over all the covers", () => {
  const ids = fc.sample(fc.noBias(fc.uuid()), { seed: 4, numRuns: 1200 });
  const byCover = groupedBy(ids, (id) => coverIndex(id, 12));
  expect(byCover.size).toBe(12);
  for (const group of byCover.values()) expect(group.length).toBeGreaterThan(60);
});

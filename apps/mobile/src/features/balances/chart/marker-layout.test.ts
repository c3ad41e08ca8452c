import fc from "fast-check";
import { expect, test } from "vitest";

import { layOutMarkers } from "./marker-layout";

const layOut = (places: number[], width = 360) => layOutMarkers(places, (x) => x, width, 44);

test("markers with room stand over their trips", () => {
  expect(layOut([50, 200])).toEqual([
    { x: 50, items: [50] },
    { x: 200, items: [200] },
  ]);
});

test("two trips on one day stand side by side", () => {
  expect(layOut([100, 100]).map(({ x }) => x)).toEqual([78, 122]);
});

test("a crowd shares a marker, and a trip far from it keeps its own", () => {
  expect(layOut([100, 101, 102, 104, 300])).toEqual([
    { x: 102, items: [100, 101, 102, 104] },
    { x: 300, items: [300] },
  ]);
});

test("every trip is on one marker, and markers neither overlap nor leave the chart", () => {
  const places = fc.array(fc.integer({ min: 0, max: 250 }), { maxLength: 200, size: "max" });
  const property = fc.property(places, fc.integer({ min: 288, max: 900 }), (trips, width) => {
    trips.sort((a, b) => a - b);
    const markers = layOut(trips, width);
    expect(markers.flatMap(({ items }) => items)).toEqual(trips);
    const edges = [-22, ...markers.map(({ x }) => x), width + 22];
    edges.slice(1).forEach((x, index) => expect(x - edges[index]!).toBeGreaterThanOrEqual(44));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

import { shiftDays } from "@leeway/core";
import fc from "fast-check";
import { expect, test } from "vitest";

import { barPath } from "./bar-path";
import { type DatedTrip, layOutBars, tripNear, tripsByDay } from "./bars";
import { layOutYear } from "./year-layout";

// Days are 16 points square. Monday 4 January is at 0, 36.
const layout = layOutYear(2027, 1, 360);
const dated = (id: string, start: string, end: string, hue = 0) => ({
  trip: { id, hue },
  start,
  end,
});
const barsOf = (...trips: DatedTrip[]) => layOutBars(layout, tripsByDay(layout, trips));

test("a bar breaks at the end of a week, and is round only at the trip's own ends", () => {
  expect(barsOf(dated("a", "2027-01-09", "2027-01-12"))).toMatchObject([
    { left: 80, right: 112, top: 36.5, bottom: 51.5, roundLeft: true, roundRight: false },
    { left: 0, right: 32, top: 52.5, bottom: 67.5, roundLeft: false, roundRight: true },
  ]);
});

test("a bar goes on in the next month", () => {
  expect(barsOf(dated("a", "2027-03-30", "2027-04-02"))).toMatchObject([
    { left: 264, right: 296, top: 84.5, roundRight: false },
    { left: 48, right: 80, top: 124.5, roundLeft: false },
  ]);
});

test("only this year's days are drawn, open towards the other year", () => {
  const bars = barsOf(
    dated("before", "2026-06-01", "2026-06-09"),
    dated("into", "2026-12-28", "2027-01-02"),
    dated("out of", "2027-12-30", "2028-01-04"),
    dated("after", "2028-01-01", "2028-01-09"),
  );
  expect(bars).toMatchObject([
    { tripId: "into", left: 64, right: 96, roundLeft: false, roundRight: true },
    { tripId: "out of", left: 296, right: 328, roundLeft: true, roundRight: false },
  ]);
});

test("trips share the height of the days that they share, and no others", () => {
  const bars = barsOf(
    dated("a", "2027-01-04", "2027-01-06"),
    dated("b", "2027-01-06", "2027-01-08", 1),
  );
  expect(bars).toMatchObject([
    { tripId: "a", left: 0, right: 32, top: 36.5, bottom: 51.5 },
    { tripId: "a", left: 32, right: 48, top: 36.5, bottom: 44, roundRight: false },
    { tripId: "b", left: 32, right: 48, top: 44, bottom: 51.5, roundLeft: false, shaded: false },
    { tripId: "b", left: 48, right: 80, top: 36.5, bottom: 51.5 },
  ]);
});

test("overlapping trips of one hue alternate in shade", () => {
  const bars = barsOf(...["a", "b", "c"].map((id) => dated(id, "2027-01-04", "2027-01-06")));
  expect(bars.map(({ shaded }) => shaded)).toEqual([false, true, false]);
});

test("two trips with the same dates are the halves of one rounded bar", () => {
  const bars = barsOf(...["a", "b"].map((id) => dated(id, "2027-01-04", "2027-01-05")));
  expect(barPath(bars, 16)).toBe(
    "M7.5 36.5L24.5 36.5A7.5 7.5 0 0 1 32 44L0 44A7.5 7.5 0 0 1 7.5 36.5Z" +
      "M0 44L32 44A7.5 7.5 0 0 1 24.5 51.5L7.5 51.5A7.5 7.5 0 0 1 0 44Z",
  );
});

test("a tap finds the nearest bar within reach", () => {
  const bars = barsOf(
    dated("a", "2027-01-04", "2027-01-04"),
    dated("b", "2027-01-07", "2027-01-07"),
  );
  expect(tripNear(bars, { x: 31, y: 44 })).toBe("a");
  expect(tripNear(bars, { x: 33, y: 44 })).toBe("b");
  expect(tripNear(bars, { x: 56, y: 44 + 22 })).toBe("b");
  expect(tripNear(bars, { x: 56, y: 44 + 32 })).toBeNull();
});

test("any trips are drawn on exactly their days, and each can be tapped there", () => {
  const anySpans = fc.array(fc.tuple(fc.nat(420), fc.nat(90)), { maxLength: 12 });
  const drawnRight = fc.property(anySpans, (spans) => {
    const trips = spans.map(([offset, nights], index) =>
      dated(`${index}`, shiftDays("2026-12-01", offset), shiftDays("2026-12-01", offset + nights)),
    );
    const bars = barsOf(...trips);
    const tapped = layout.cells.map(({ x, y }) =>
      bars
        .filter(({ left, right, bandMiddle }) => left <= x && x < right && bandMiddle === y + 8)
        .map(({ top, bottom }) => tripNear(bars, { x: x + 8, y: (top + bottom) / 2 })),
    );
    const away = layout.cells.map(({ day }) =>
      trips.filter(({ start, end }) => start <= day && day <= end).map(({ trip }) => trip.id),
    );
    expect(tapped).toEqual(away);
    expect(barPath(bars, 16)).not.toContain("NaN");
  });
  fc.assert(drawnRight, { seed: 1, numRuns: 60 });
});

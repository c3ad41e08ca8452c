import type { Cost, Trip } from "@leeway/core";
import { expect, test } from "vitest";

import { lateSeats, sharingSeats } from "./split";

const trip = { members: [{ seat: 0 }, { seat: 2 }, { seat: 3 }] } as Trip;

/** Paid by seat 0 before seat 3 joined. */
const cost = {
  split: null,
  shares: [
    { seat: 0, amount: 300_00, paid: 300_00 },
    { seat: 2, amount: 300_00, paid: 0 },
  ],
} as Cost;

test("a new cost among everyone has every member in it", () => {
  expect(sharingSeats(trip, undefined, { split: null, ticks: [] })).toEqual([0, 2, 3]);
});

test("everyone leaves out who joined after a payment, until it is unticked", () => {
  expect(sharingSeats(trip, cost, { split: null, ticks: [] })).toEqual([0, 2]);
  expect(lateSeats(trip, cost)).toEqual([3]);
  expect(lateSeats(trip, cost, [{ seat: 0, paid: false }])).toEqual([]);
});

test("a named split that becomes everyone takes in all, paid or not", () => {
  const named = { ...cost, split: [0, 2] };
  expect(sharingSeats(trip, named, { split: null, ticks: [] })).toEqual([0, 2, 3]);
});

test("a named split loses a member who has left", () => {
  expect(sharingSeats(trip, cost, { split: [3, 1, 0], ticks: [] })).toEqual([0, 3]);
});

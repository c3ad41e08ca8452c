import { dayOfMonth, type FundStep } from "@leeway/core";
import { expect, test } from "vitest";

import { chartPaths } from "./paths";

const axes = { x: dayOfMonth, y: (amount: number) => 100 - amount };

type DayAmounts = [balance: number | null, withBudgets?: number | null];

/** One step a day, from 1 January. */
function buildSteps(days: DayAmounts[]) {
  return days.map(([balance, withBudgets = balance], index): FundStep => ({
    date: `2027-01-0${index + 1}`,
    balance,
    withBudgets,
    free: 0,
    backAboveZero: null,
  }));
}

const buildPaths = (...days: DayAmounts[]) => chartPaths(buildSteps(days), axes);

test("a balance holds until the day that it changes", () => {
  const { above, below } = buildPaths([10], [30], [30]);
  expect(above.line).toBe("M1,90L2,90L2,70L3,70");
  expect([above.budgets, below.line, below.fill]).toEqual(["", "", ""]);
});

test("the line changes colour exactly where it crosses zero", () => {
  const { above, below } = buildPaths([10], [-5], [20]);
  expect(above.line).toBe("M1,90L2,90L2,100M3,100L3,80");
  expect(below.line).toBe("M2,100L2,105L3,105L3,100");
});

test("exactly zero is not below zero", () => {
  expect(buildPaths([10], [0], [0]).below.line).toBe("");
});

test("a fund that never reaches zero has nothing above it", () => {
  expect(buildPaths([-10], [-5]).above).toEqual({ line: "", fill: "", budgets: "" });
});

test("the full-budget line starts where it leaves the projection", () => {
  const { above, below } = buildPaths([50], [50, 20], [20, -10]);
  expect(above.budgets).toBe("M2,50L2,80L3,80L3,100");
  expect(below.budgets).toBe("M3,100L3,110");
});

test("a missing rate ends the line on its day", () => {
  const { above } = buildPaths([10], [10, null], [null], [null]);
  expect(above.line).toBe("M1,90L3,90");
  expect(above.budgets).toBe("");
});

test("days that share an x coordinate keep their lowest balance", () => {
  const steps = buildSteps([[50], [40], [10], [30]]);
  const { above } = chartPaths(steps, { ...axes, x: () => 1 });
  expect(above.line).toBe("M1,50L1,90L1,70");
});

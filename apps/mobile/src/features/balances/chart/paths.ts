import type { FundStep } from "@leeway/core";
import { area, line } from "d3-shape";

import type { Scales } from "./scales";

interface Corner {
  x: number;
  y: number;
  below: boolean;
}

type Axes = Pick<Scales, "x" | "y">;

/** Keeps edges sharp, and paths short enough to redraw under a slider. */
const toHalfPoint = (place: number) => Math.round(place * 2) / 2;

/** A stepped line up to the first missing rate, cut in two wherever it crosses zero. */
function cornersOf(steps: readonly FundStep[], which: "balance" | "withBudgets", axes: Axes) {
  const corners: Corner[] = [];
  const zero = toHalfPoint(axes.y(0));
  let last: Corner | undefined;
  for (const step of steps) {
    const x = toHalfPoint(axes.x(step.date));
    const amount = step[which];
    if (last) corners.push({ x, y: last.y, below: last.below });
    if (amount === null) break;

    const below = amount < 0;
    if (last && last.below !== below) {
      corners.push({ x, y: zero, below: last.below }, { x, y: zero, below });
    }
    const y = toHalfPoint(axes.y(amount));
    if (y !== last?.y || below !== last.below) corners.push((last = { x, y, below }));
  }
  return corners;
}

/** The full-budget line, from where it leaves the projection. It never comes back. */
function budgetCorners(steps: readonly FundStep[], axes: Axes) {
  const parting = steps.findIndex((step) => (step.withBudgets ?? step.balance) !== step.balance);
  const first = steps[parting];
  if (!first) return [];
  const fromProjection = [{ ...first, withBudgets: first.balance }, ...steps.slice(parting)];
  return cornersOf(fromProjection, "withBudgets", axes);
}

/** SVG paths for what lies at or above zero, and for what lies below it. */
export function chartPaths(steps: readonly FundStep[], axes: Axes) {
  const balance = cornersOf(steps, "balance", axes);
  const budgets = budgetCorners(steps, axes);
  const x = (corner: Corner) => corner.x;
  const y = (corner: Corner) => corner.y;

  function side(below: boolean) {
    const onSide = (corner: Corner) => corner.below === below;
    const stroke = line(x, y).defined(onSide);
    return {
      line: stroke(balance) ?? "",
      fill: area(x, toHalfPoint(axes.y(0)), y).defined(onSide)(balance) ?? "",
      budgets: stroke(budgets) ?? "",
    };
  }
  return { above: side(false), below: side(true) };
}

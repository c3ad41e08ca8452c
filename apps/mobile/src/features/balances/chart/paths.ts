import type { FundStep } from "@leeway/core";
import { area, line } from "d3-shape";

import type { Scales } from "./scales";

interface Corner {
  x: number;
  y: number;
  below: boolean;
}

type Axes = Pick<Scales, "x" | "y">;

/** Rounded coordinates keep edges sharp, and path strings short enough to rebuild on every frame. */
const roundToHalfPoint = (coordinate: number) => Math.round(coordinate * 2) / 2;

/** Whether `middle` lies on the straight, single-colour segment from `start` to `end`. */
function isOnSegment(start: Corner, middle: Corner, end: Corner) {
  const isSameColour = start.below === middle.below && middle.below === end.below;
  const isHorizontal = start.y === middle.y && middle.y === end.y;
  const isVertical = start.x === end.x && (middle.y - start.y) * (end.y - middle.y) >= 0;
  return isSameColour && (isHorizontal || isVertical);
}

function removeCollinearCorners(corners: readonly Corner[]) {
  const result: Corner[] = [];
  for (const corner of corners) {
    const start = result.at(-2);
    const middle = result.at(-1);
    if (start && middle && isOnSegment(start, middle, corner)) result.pop();
    result.push(corner);
  }
  return result;
}

/** A stepped line up to the first missing rate, cut in two wherever it crosses zero. */
function cornersOf(steps: readonly FundStep[], which: "balance" | "withBudgets", axes: Axes) {
  const corners: Corner[] = [];
  const zero = roundToHalfPoint(axes.y(0));
  let last: Corner | undefined;
  for (const step of steps) {
    const x = Math.round(axes.x(step.date));
    const amount = step[which];
    if (last) corners.push({ x, y: last.y, below: last.below });
    if (amount === null) break;

    const below = amount < 0;
    if (last && last.below !== below) {
      corners.push({ x, y: zero, below: last.below }, { x, y: zero, below });
    }
    last = { x, y: roundToHalfPoint(axes.y(amount)), below };
    corners.push(last);
  }
  return removeCollinearCorners(corners);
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
    // `digits(null)` skips d3's rounding, since the coordinates are already rounded.
    const stroke = line(x, y).defined(onSide).digits(null);
    const fill = area(x, roundToHalfPoint(axes.y(0)), y)
      .defined(onSide)
      .digits(null);
    return {
      line: stroke(balance) ?? "",
      fill: fill(balance) ?? "",
      budgets: stroke(budgets) ?? "",
    };
  }
  return { above: side(false), below: side(true) };
}

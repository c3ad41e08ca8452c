import type { Minor } from "@leeway/core";
import { scaleLinear } from "d3-scale";

const NOTCHES = 80;
/** 500 pounds or 50,000 yen, for a plan with nothing in it yet. */
const LEAST_REACH = 50_000;

/** Round amounts from zero to about twice the largest that matters. */
export function sliderRange(...amounts: Minor[]) {
  const reach = Math.max(LEAST_REACH, 2 * Math.max(...amounts));
  const ticks = scaleLinear([0, reach], [0, 1]).ticks(NOTCHES);
  return { step: ticks[1]!, notches: ticks.length - 1 };
}

export type SliderRange = ReturnType<typeof sliderRange>;

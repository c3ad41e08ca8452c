import { groupedBy } from "@leeway/core";
import { Path } from "react-native-svg";

import { hueOf } from "@/ui/theme";
import { DEEP_HUES, LIGHT } from "@/ui/tokens";

import { barPath } from "./bar-path";
import type { Bar } from "./bars";

/** One path a hue, however many trips there are. */
export function TripBars({ bars, cellWidth }: { bars: Bar[]; cellWidth: number }) {
  const byFill = groupedBy(bars, ({ hue }) => hueOf(DEEP_HUES, hue));
  const shaded = bars.filter((bar) => bar.shaded);
  return (
    <>
      {[...byFill].map(([fill, own]) => (
        <Path key={fill} d={barPath(own, cellWidth)} fill={fill} />
      ))}
      {shaded.length > 0 && <Path d={barPath(shaded, cellWidth)} fill={LIGHT.scrim} />}
    </>
  );
}

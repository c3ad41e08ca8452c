import type { TripFunding } from "@leeway/core";
import { Circle, G, Path } from "react-native-svg";

import { useColors } from "@/ui/theme";
import { TOUCH_TARGET } from "@/ui/tokens";

import type { Marker } from "./marker-layout";
import { PLOT_TOP, type Scales } from "./scales";
import { faceOf, tripColour } from "./trip-colour";
import { RING_SIZE } from "./trip-marker";

const RING_FOOT = (TOUCH_TARGET + RING_SIZE) / 2;

/** Joins each marker to its trip's place on the line. */
export function Stems({ markers, scales }: { markers: Marker<TripFunding>[]; scales: Scales }) {
  const colors = useColors();
  return markers.map((marker) => {
    const face = faceOf(marker);
    const colour = tripColour(face, colors);
    const x = scales.x(face.judgedOn);
    const y = scales.y(face.balance ?? 0);
    const bend = `C${marker.x},${PLOT_TOP} ${x},${RING_FOOT} ${x},${PLOT_TOP}`;
    return (
      <G key={face.trip.id}>
        <Path
          d={`M${marker.x},${RING_FOOT}${bend}V${y}`}
          fill="none"
          stroke={colour}
          opacity={0.5}
        />
        {face.balance !== null && (
          <Circle
            cx={x}
            cy={y}
            r={4.5}
            fill={colour}
            stroke={colors.background}
            strokeWidth={1.5}
          />
        )}
      </G>
    );
  });
}

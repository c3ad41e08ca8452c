import type { TripFunding } from "@leeway/core";
import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";

import { useColors } from "@/ui/theme";
import { TOUCH_TARGET } from "@/ui/tokens";

import type { Marker } from "./marker-layout";
import type { Scales } from "./scales";
import { faceOf, tripColour } from "./trip-colour";
import { RING_SIZE } from "./trip-marker";

const RING_FOOT = (TOUCH_TARGET + RING_SIZE) / 2;
const BEND = 40;

function stemPath(markerX: number, x: number, y: number) {
  const straight = Math.min(RING_FOOT + BEND, y);
  const middle = (RING_FOOT + straight) / 2;
  return `M${markerX},${RING_FOOT}C${markerX},${middle} ${x},${middle} ${x},${straight}V${y}`;
}

interface Props {
  markers: Marker<TripFunding>[];
  scales: Scales;
  /** The lines, which lie over the stems and under their dots. */
  children: ReactNode;
}

/** Joins each marker to its trip's place on the line. */
export function Stems({ markers, scales, children }: Props) {
  const colors = useColors();
  const stems = markers.map((marker) => {
    const face = faceOf(marker);
    const [x, y] = [scales.x(face.judgedOn), scales.y(face.balance ?? 0)];
    return { face, x, y, path: stemPath(marker.x, x, y), colour: tripColour(face, colors) };
  });
  return (
    <>
      {stems.map(({ face, path, colour }) => (
        <Path key={face.trip.id} d={path} fill="none" stroke={colour} strokeOpacity={0.5} />
      ))}
      {children}
      <G stroke={colors.background} strokeWidth={1.5}>
        {stems.map(
          ({ face, x, y, colour }) =>
            face.balance !== null && (
              <Circle key={face.trip.id} cx={x} cy={y} r={4.5} fill={colour} />
            ),
        )}
      </G>
    </>
  );
}

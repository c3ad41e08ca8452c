import type { TripFunding } from "@leeway/core";

import { hueOf } from "@/ui/theme";
import type { Colors } from "@/ui/tokens";

import type { Marker } from "./marker-layout";

export const isShort = ({ verdict }: TripFunding) => verdict.kind === "short";

export const tripColour = (funding: TripFunding, colors: Colors) =>
  isShort(funding) ? colors.danger : hueOf(colors.hues, funding.trip.hue);

/** The trip whose photo and colour a marker wears. One that is short is never hidden. */
export const faceOf = ({ items }: Marker<TripFunding>) =>
  items.find(isShort) ?? items[Math.floor(items.length / 2)]!;

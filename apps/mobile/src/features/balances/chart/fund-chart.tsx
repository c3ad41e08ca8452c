import { type FundForecast, minorPerUnit } from "@leeway/core";
import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import Svg from "react-native-svg";

import { useOutlook } from "@/store/hooks";
import { COLUMN_WIDTH, SPACE, TOUCH_TARGET } from "@/ui/tokens";

import { Axes } from "./axes";
import { axisAmountText } from "./axis-text";
import { Legend } from "./legend";
import { Lines } from "./lines";
import { layOutMarkers } from "./marker-layout";
import { amountScale, CHART_HEIGHT, timeScale } from "./scales";
import { Scrubber } from "./scrubber";
import { Stems } from "./stems";
import { TripMarker } from "./trip-marker";

const AXIS_LETTER_WIDTH = 8;

export function FundChart({ forecast, summary }: { forecast: FundForecast; summary: ReactNode }) {
  const { currency } = useOutlook();
  const screen = useWindowDimensions();
  const [measured, setMeasured] = useState(0);
  // Drawn at its likely width until measured, so that it is there in the first frame.
  const width = measured || Math.min(screen.width, COLUMN_WIDTH) - 2 * SPACE.lg;

  const { chart } = forecast;
  const trips = forecast.trips.filter((trip) => trip.judgedOn <= chart.end);
  const vertical = amountScale(chart, minorPerUnit(currency), trips.length > 0);
  const letters = vertical.amounts.map((amount) => axisAmountText(amount, currency).length);
  const gutter = Math.max(...letters) * AXIS_LETTER_WIDTH + SPACE.sm;
  const scales = { ...vertical, ...timeScale(chart, width - gutter) };
  const markers = layOutMarkers(trips, (trip) => scales.x(trip.judgedOn), width, TOUCH_TARGET);

  return (
    <View onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.width)}>
      <Scrubber forecast={forecast} scales={scales} summary={summary}>
        <Svg aria-hidden width={width} height={CHART_HEIGHT}>
          <Axes scales={scales} width={width} currency={currency} />
          <Stems markers={markers} scales={scales}>
            <Lines steps={chart.steps} scales={scales} />
          </Stems>
        </Svg>
        {markers.map((marker) => (
          <TripMarker key={marker.items[0].trip.id} marker={marker} />
        ))}
      </Scrubber>
      {chart.linesDiffer && <Legend />}
    </View>
  );
}

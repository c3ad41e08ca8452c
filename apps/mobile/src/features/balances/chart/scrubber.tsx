import { daysBetween, CHART_MONTHS, type FundForecast, shiftDays } from "@leeway/core";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { numberText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { ScrubArea } from "@/platform/scrub-area";
import { useOutlook } from "@/store/hooks";
import { defineStyles } from "@/ui/theme";
import { SPACE, TOUCH_TARGET } from "@/ui/tokens";

import { Cursor } from "./cursor";
import { dayReading } from "./day-reading";
import { Readout } from "./readout";
import { CHART_HEIGHT, type Scales } from "./scales";
import { meetsStop, nextStop } from "./stops";

interface Props {
  forecast: FundForecast;
  scales: Scales;
  /** Shown above the chart until a day is pointed at. */
  summary: ReactNode;
  /** The drawing. It is made outside, so that a drag leaves it alone. */
  children: ReactNode;
}

/** Holds the day under the finger, and draws its readout and cursor. */
export function Scrubber({ forecast, scales, summary, children }: Props) {
  const styles = useStyles();
  const outlook = useOutlook();
  const [daysAhead, setDaysAhead] = useState<number | null>(null);

  const { start, steps } = forecast.chart;
  const tripStops = forecast.trips
    .map((trip) => daysBetween(start, trip.judgedOn))
    .filter((days) => days <= scales.days);
  const stops = () => [...tripStops, ...steps.map((step) => daysBetween(start, step.date))];
  const fundAfter = (days: number) => forecast.fundOn(shiftDays(start, days));
  const pointed = daysAhead === null ? null : fundAfter(daysAhead);

  function describe(days: number) {
    const { label, figure, detail } = dayReading(fundAfter(days), outlook);
    return `${label}: ${figure}. ${detail}`;
  }

  return (
    <>
      {/* Hidden rather than removed, so that the chart stays where it is. */}
      <View style={pointed && styles.hidden}>{summary}</View>
      <View style={styles.chart}>
        {children}
        {pointed && <Cursor step={pointed} scales={scales} />}
        <ScrubArea
          label={t("fund.chart.label", { months: numberText(CHART_MONTHS) })}
          value={daysAhead}
          max={scales.days}
          onChange={setDaysAhead}
          valueAt={scales.daysAt}
          stepFrom={(from, direction) => nextStop(stops(), from, direction)}
          describe={describe}
          ticksBetween={(from, to) => meetsStop(tripStops, from, to)}
          style={styles.area}
        />
      </View>
      {pointed && (
        <View style={styles.reading}>
          <Readout {...dayReading(pointed, outlook)} />
        </View>
      )}
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  hidden: { opacity: 0 },
  chart: { height: CHART_HEIGHT, marginTop: SPACE.sm },
  area: { position: "absolute", top: TOUCH_TARGET, right: 0, bottom: 0, left: 0 },
  reading: { position: "absolute", top: 0, right: 0, left: 0, backgroundColor: colors.background },
}));

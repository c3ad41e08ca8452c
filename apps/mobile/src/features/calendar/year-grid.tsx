import type { Day } from "@leeway/core";
import { Pressable, StyleSheet, useWindowDimensions } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { t } from "@/i18n/translate";
import { FIRST_WEEKDAY } from "@/platform/first-weekday";
import { hueOf, useColors } from "@/ui/theme";
import { COLUMN_WIDTH, DEEP_HUES, SPACE } from "@/ui/tokens";

import { barPath } from "./bar-path";
import { BAND_HEIGHT, type DatedTrip, layOutBars, tripsByDay } from "./bars";
import { MonthNumbers } from "./month-numbers";
import { TripBars } from "./trip-bars";
import { useBarPress } from "./use-bar-press";
import { layOutYear, WEEK_HEIGHT } from "./year-layout";

interface Props {
  year: number;
  trips: DatedTrip[];
  today: Day;
  onOpen: (tripId: string) => void;
}

/** To a screen reader or a keyboard this is a picture: the list below it opens the same trips. */
export function YearGrid({ year, trips, today, onOpen }: Props) {
  const colors = useColors();
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - SPACE.lg * 2;
  const layout = layOutYear(year, FIRST_WEEKDAY, width);
  const { cellWidth, height } = layout;
  const byDay = tripsByDay(layout, trips);
  const bars = layOutBars(layout, byDay);
  const { pressedBars, handlers } = useBarPress(bars, onOpen);
  const todayCell = layout.cells.find(({ day }) => day === today);
  const tripToday = byDay.get(today)?.at(-1)?.trip;

  return (
    <Pressable
      role="img"
      aria-label={t("calendar.summary", { year: String(year), count: trips.length })}
      tabIndex={-1}
      {...handlers}
      style={styles.grid}
    >
      <Svg width={width} height={height}>
        <TripBars bars={bars} cellWidth={cellWidth} />
        {pressedBars.length > 0 && (
          <Path d={barPath(pressedBars, cellWidth)} fill={colors.background} opacity={0.4} />
        )}
        {todayCell && (
          <Circle
            cx={todayCell.x + cellWidth / 2}
            cy={todayCell.y + WEEK_HEIGHT / 2}
            r={Math.min(BAND_HEIGHT, cellWidth) / 2}
            fill={colors.primary}
            // The ring keeps a one-day trip in sight.
            stroke={tripToday ? hueOf(DEEP_HUES, tripToday.hue) : "none"}
            strokeWidth={1.5}
          />
        )}
      </Svg>
      {layout.months.map((month, index) => (
        <MonthNumbers key={index} month={month} cellWidth={cellWidth} byDay={byDay} today={today} />
      ))}
    </Pressable>
  );
}

// A phone measures a touch from the view that it lands on, so nothing inside may take one.
const styles = StyleSheet.create({ grid: { pointerEvents: "box-only", userSelect: "none" } });

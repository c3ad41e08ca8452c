import type { LeaveLine } from "@leeway/core";
import { router } from "expo-router";
import CalendarMinus from "lucide-react-native/icons/calendar-minus";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import { View } from "react-native";

import { CoverThumb } from "@/features/photos/cover";
import { dateText, spanText } from "@/i18n/dates";
import { daysText, numberText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useOffline, useOutlook } from "@/store/hooks";
import { Icon } from "@/ui/icon";
import { ListRow, type ListRowProps } from "@/ui/list-row";
import { defineStyles, hueOf, useColors } from "@/ui/theme";
import { RADIUS } from "@/ui/tokens";

import { nameOfLine } from "./leave-words";

export function LeaveRow({ line }: { line: LeaveLine }) {
  const styles = useStyles();
  const { hues } = useColors();
  const { today, tripById, leave } = useOutlook();
  const gained = line.days > 0;
  const warned = (dates: string) => (line.notEarned ? t("leave.notEarned", { dates }) : dates);
  const figures: ListRowProps = {
    title: nameOfLine(line),
    value: gained ? `+${daysText(line.days)}` : daysText(-line.days),
    valueInk: gained ? "good" : "text",
    valueDetail: t("leave.left", { number: numberText(line.left) }),
    valueDetailInk: line.notEarned ? "caution" : "muted",
    detailInk: line.notEarned ? "caution" : "muted",
    disabled: useOffline(),
  };

  if (line.kind === "other") {
    return (
      <ListRow
        {...figures}
        detail={warned(dateText(line.date, today))}
        leading={
          <View style={styles.tile}>
            <Icon glyph={gained ? CalendarPlus : CalendarMinus} ink="muted" />
          </View>
        }
        onPress={() => router.push({ pathname: "/edit-other-leave", params: { entryId: line.id } })}
      />
    );
  }

  const tripId = line.trip.id;
  const whole = tripById.get(tripId);
  const dates = spanText({ start: line.date, end: line.end }, today);
  const edit = () => router.push({ pathname: "/edit-leave-days", params: { tripId } });
  return (
    <ListRow
      {...figures}
      detail={warned(
        whole && leave.linesOfTrip(tripId).length > 1
          ? t("leave.partOfTrip", { dates, days: daysText(whole.leaveDays) })
          : dates,
      )}
      dot={hueOf(hues, line.trip.hue)}
      leading={<CoverThumb trip={line.trip} />}
      onPress={whole?.status === "past" ? undefined : edit}
    />
  );
}

const useStyles = defineStyles((colors) => ({
  tile: { padding: 10, borderRadius: RADIUS.md, backgroundColor: colors.fill },
}));

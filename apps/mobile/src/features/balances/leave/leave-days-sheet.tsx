import { type TripOutlook, weekdaysIn } from "@leeway/core";
import { useLocalSearchParams } from "expo-router";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import { useState } from "react";
import * as z from "zod/mini";

import { setLeaveDays } from "@/data/leave";
import { DaysField } from "@/features/forms/fields";
import { FormSheet } from "@/features/forms/form-sheet";
import { daysRule } from "@/features/forms/rules";
import { useEditor } from "@/features/forms/use-editor";
import { CoverThumb } from "@/features/photos/cover";
import { Sheet } from "@/features/shell/sheet";
import { spanText } from "@/i18n/dates";
import { daysText, typedDays } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useOffline, useOutlook, useToday } from "@/store/hooks";
import { Button } from "@/ui/button";
import { ListRow } from "@/ui/list-row";
import { Notice } from "@/ui/notice";

export function LeaveDaysSheet() {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  const outlook = useOutlook().tripById.get(tripId);
  if (outlook && outlook.status !== "past") return <LeaveDaysForm outlook={outlook} />;
  return (
    <Sheet title={t("leave.trip.title")}>
      <Notice tone="neutral" title={t(outlook ? "leave.trip.over" : "failures.trip_not_found")} />
    </Sheet>
  );
}

function LeaveDaysForm({ outlook }: { outlook: TripOutlook }) {
  const { trip, start, end, leaveDays, leaveFollowsDates } = outlook;
  const today = useToday();
  const offline = useOffline();
  const [following, setFollowing] = useState(leaveFollowsDates);
  const weekdays = weekdaysIn(start, end);
  const editor = useEditor({
    defaults: { days: typedDays(leaveDays) },
    schema: () => z.object({ days: daysRule() }),
    save: ({ days }) => setLeaveDays(trip.id, following ? null : days),
  });
  return (
    <FormSheet title={t("leave.trip.title")} editor={editor}>
      <ListRow
        title={trip.title}
        detail={`${spanText(outlook, today)} · ${t("leave.trip.weekdays", { count: weekdays })}`}
        leading={<CoverThumb trip={trip} />}
      />
      <DaysField
        control={editor.control}
        name="days"
        label={t("leave.trip.days")}
        hint={t(following ? "leave.trip.following" : "leave.trip.fixed")}
        onEdit={() => setFollowing(false)}
        onSubmitEditing={editor.submit}
      />
      {!leaveFollowsDates && (
        <Button
          kind="outline"
          glyph={CalendarSync}
          label={t("leave.trip.follow", { days: daysText(weekdays) })}
          disabled={offline || editor.busy}
          onPress={() => editor.finishWith(() => setLeaveDays(trip.id, null))}
        />
      )}
    </FormSheet>
  );
}

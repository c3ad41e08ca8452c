import { type TripOutlook, weekdaysIn } from "@leeway/core";
import * as z from "zod/mini";

import { setLeaveDays } from "@/data/leave";
import { FormSheet } from "@/features/forms/form-sheet";
import { useEditor } from "@/features/forms/use-editor";
import { CoverThumb } from "@/features/photos/cover";
import { LeaveField, leaveRules, typedLeave } from "@/features/trips/forms/leave-field";
import { TripSheet } from "@/features/trips/trip-sheet";
import { spanText } from "@/i18n/dates";
import { t } from "@/i18n/translate";
import { useToday } from "@/store/hooks";
import { ListRow } from "@/ui/list-row";

export function LeaveDaysSheet() {
  return (
    <TripSheet title={t("leave.forTrip")} editedBy="member">
      {(figures) => <LeaveDaysForm figures={figures} />}
    </TripSheet>
  );
}

function LeaveDaysForm({ figures }: { figures: TripOutlook }) {
  const { trip, start, end } = figures;
  const today = useToday();
  const editor = useEditor({
    defaults: typedLeave(trip.leaveDays),
    schema: (typed) => z.object(leaveRules(typed)),
    save: ({ leaveDays }) => setLeaveDays(trip.id, leaveDays),
  });
  return (
    <FormSheet title={t("leave.forTrip")} editor={editor}>
      <ListRow
        title={trip.title}
        detail={spanText(figures, today)}
        leading={<CoverThumb trip={trip} />}
      />
      <LeaveField autoFocus weekdays={weekdaysIn(start, end)} />
    </FormSheet>
  );
}

import { LIMITS, type TripOutlook, weekdaysIn } from "@leeway/core";
import { router } from "expo-router";
import LogOut from "lucide-react-native/icons/log-out";
import { View } from "react-native";
import * as z from "zod/mini";

import { setLeaveDays } from "@/data/leave";
import { leaveTrip } from "@/data/sharing";
import { discardTrip, editTrip } from "@/data/trips";
import { TextField } from "@/features/forms/fields";
import { FormSheet } from "@/features/forms/form-sheet";
import { textRule } from "@/features/forms/rules";
import { useEditor } from "@/features/forms/use-editor";
import { PhotoRow } from "@/features/photos/photo-row";
import { askToLeave } from "@/features/sharing/ask-to-leave";
import { ownsTrip } from "@/features/sharing/owns-trip";
import { t } from "@/i18n/translate";
import { useToday } from "@/store/hooks";
import { SPACE } from "@/ui/tokens";

import { askToDeleteTrip } from "../ask-to-delete";
import { StayRow, StaysHeading } from "../stay-list";
import { TripSheet } from "../trip-sheet";
import { LeaveField, leaveRules, typedLeave } from "./leave-field";

const backToTrips = () => router.dismissTo("/");

export function TripEditSheet() {
  return (
    <TripSheet title={t("trips.detail.edit")} editedBy="member">
      {(figures) => <TripForm figures={figures} />}
    </TripSheet>
  );
}

function TripForm({ figures: { trip, stays, start, end } }: { figures: TripOutlook }) {
  const today = useToday();
  const owner = ownsTrip(trip);
  const editor = useEditor({
    defaults: { title: trip.title, ...typedLeave(trip.leaveDays) },
    schema: (typed) =>
      z.object({
        title: textRule(LIMITS.titleLength, t("trips.form.titleMissing")),
        ...leaveRules(typed),
      }),
    save: ({ title, leaveDays }) =>
      owner ? editTrip(trip.id, title, leaveDays) : setLeaveDays(trip.id, leaveDays),
  });

  async function discard() {
    if (await askToDeleteTrip(trip))
      await editor.finishWith(() => discardTrip(trip.id, today), backToTrips);
  }

  async function leave() {
    if (await askToLeave(trip)) await editor.finishWith(() => leaveTrip(trip), backToTrips);
  }

  return (
    <FormSheet
      title={t("trips.detail.edit")}
      editor={editor}
      remove={
        owner
          ? { onPress: discard }
          : { onPress: leave, label: t("trips.form.leaveTrip"), glyph: LogOut }
      }
    >
      {owner && (
        <>
          <TextField
            control={editor.control}
            name="title"
            label={t("trips.form.title")}
            onSubmitEditing={editor.submit}
          />
          <PhotoRow trip={trip} disabled={editor.busy} />
        </>
      )}
      <LeaveField weekdays={weekdaysIn(start, end)} />
      {owner && (
        <View style={{ marginTop: -SPACE.md }}>
          <StaysHeading editable={!editor.busy} tripId={trip.id} />
          {stays.map((stay) => (
            <StayRow key={stay.stay.id} editable={!editor.busy} tripId={trip.id} figures={stay} />
          ))}
        </View>
      )}
    </FormSheet>
  );
}

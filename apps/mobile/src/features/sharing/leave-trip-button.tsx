import type { Trip } from "@leeway/core";
import type { ViewStyle } from "react-native";

import { leaveTrip } from "@/data/sharing";
import { useCloseScreen } from "@/features/forms/use-close-screen";
import { t } from "@/i18n/translate";
import { showSnack } from "@/ui/snackbar";

import { askToLeave } from "./ask-to-leave";
import { WriteButton } from "./write-button";

export function LeaveTripButton({ trip, style }: { trip: Trip; style?: ViewStyle }) {
  const closeScreen = useCloseScreen();
  return (
    <WriteButton
      kind="link"
      label={t("sharing.leave.action")}
      askFirst={() => askToLeave(trip)}
      request={() => leaveTrip(trip)}
      onDone={() => {
        closeScreen();
        showSnack(t("sharing.leave.done", { title: trip.title }));
      }}
      style={style}
    />
  );
}

import type { Trip } from "@leeway/core";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import UsersRound from "lucide-react-native/icons/users-round";

import { findNextOwner } from "@/features/sharing/next-owner";
import { ownsTrip } from "@/features/sharing/owns-trip";
import { numberText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useOutlook } from "@/store/hooks";
import { IconNote } from "@/ui/icon-note";
import { Text } from "@/ui/text";

const MOST_NAMED = 8;

const FATES = [
  { fate: "deleted", glyph: Trash },
  { fate: "passedOn", glyph: UsersRound },
  { fate: "left", glyph: LogOut },
] as const;

function outcomeFor(trip: Trip) {
  const { title } = trip;
  const nextOwner = findNextOwner(trip);
  if (!nextOwner) return { fate: "deleted", text: title };
  if (!ownsTrip(trip)) return { fate: "left", text: title };
  return {
    fate: "passedOn",
    text: t("settings.deletion.passedTo", { title, name: nextOwner.name }),
  };
}

/** What deleting the account would do to each of the user's trips. */
export function TripFates() {
  const { upcoming, past } = useOutlook();
  const outcomes = [...upcoming, ...past].map(({ trip }) => outcomeFor(trip));
  return (
    <>
      {FATES.map(({ fate, glyph }) => {
        const texts = outcomes.filter((each) => each.fate === fate).map(({ text }) => text);
        const count = texts.length;
        return (
          count > 0 && (
            <IconNote
              key={fate}
              glyph={glyph}
              title={t(`settings.deletion.${fate}`, { count, number: numberText(count) })}
              text={shortList(texts)}
            />
          )
        );
      })}
      {outcomes.some(({ fate }) => fate !== "deleted") && (
        <Text variant="caption" ink="muted">
          {t("settings.deletion.shares")}
        </Text>
      )}
    </>
  );
}

function shortList(texts: string[]) {
  const named = texts.slice(0, MOST_NAMED).join(" · ");
  const rest = texts.length - MOST_NAMED;
  return rest > 0 ? t("settings.deletion.more", { named, number: numberText(rest) }) : named;
}

import type { LeaveYear } from "@leeway/core";
import { router } from "expo-router";
import Hourglass from "lucide-react-native/icons/hourglass";

import { dateText } from "@/i18n/dates";
import { daysText, numberText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useOffline, useToday } from "@/store/hooks";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";

import { lastDayText, nameOfLine } from "./leave-words";

export function LeaveWarnings({ year }: { year: LeaveYear }) {
  const today = useToday();
  const offline = useOffline();
  const { overbooked, lost, carriedOut, free } = year;
  const [tooEarly, ...others] = year.notEarned;
  return (
    <>
      {overbooked > 0 && (
        <Notice
          tone="caution"
          title={t("leave.warnings.overbooked", { days: daysText(overbooked) })}
          message={t("leave.warnings.overbookedWhy")}
        />
      )}
      {tooEarly && (
        <Notice
          tone="caution"
          title={t("leave.warnings.notEarned", {
            name: nameOfLine(tooEarly),
            days: daysText(-tooEarly.left),
          })}
          message={t("leave.warnings.notEarnedWhy", {
            date: dateText(tooEarly.date, today),
            others: others.length,
          })}
        />
      )}
      {lost > 0 && (
        <Notice
          tone="caution"
          glyph={Hourglass}
          title={t("leave.warnings.lost", { days: daysText(lost), date: lastDayText(year) })}
          message={t(`leave.warnings.${carriedOut > 0 ? "lostAboveLimit" : "lostAll"}`, {
            count: carriedOut,
            carried: numberText(carriedOut),
            free: numberText(free),
          })}
        >
          {carriedOut === 0 && (
            <Button
              grow
              kind="outline"
              label={t("leave.warnings.setCarryOver")}
              disabled={offline}
              onPress={() => router.push("/edit-leave")}
            />
          )}
        </Notice>
      )}
    </>
  );
}

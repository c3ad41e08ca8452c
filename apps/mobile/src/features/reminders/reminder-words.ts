import type { Reminder, ReminderDecision } from "@leeway/core";

import { dateText } from "@/i18n/dates";
import { t } from "@/i18n/translate";
import type { PushNote, PushSchedule } from "@/platform/push-service";

/** Never an amount: anyone can read a lock screen, and rates move after a reminder is set. */
function bodyOf(reminder: Reminder) {
  switch (reminder.kind) {
    case "due": {
      const { costs, due } = reminder;
      const label = costs[0]?.label ?? "";
      return t("reminders.notes.due", {
        label,
        others: costs.length - 1,
        date: dateText(due, due),
      });
    }
    case "short":
      return t("reminders.notes.short");
    case "joined":
      return t("reminders.notes.joined", { name: reminder.member.name });
  }
}

const noteOf = (reminder: Reminder): PushNote => ({
  id: reminder.id,
  title: reminder.trip.title,
  body: bodyOf(reminder),
  link: `/trip/${reminder.trip.id}`,
});

export const inWords = ({ now, later, standing }: ReminderDecision): PushSchedule => ({
  now: now.map(noteOf),
  later: later.map((reminder) => ({ ...noteOf(reminder), at: reminder.at })),
  standing,
});

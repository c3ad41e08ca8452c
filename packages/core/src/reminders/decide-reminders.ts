import type { Outlook } from "../project-plan";
import { dueReminders, ringingTime, type DueReminder } from "./due-reminders";
import { newsIn, type News } from "./news";

/** Android holds 50 pending reminders for an app, and iOS 64. */
const MOST_PENDING = 50;

export type Reminder = DueReminder | News;
export type ReminderKind = Reminder["kind"];

export interface ReminderMemory {
  wanted: Record<ReminderKind, boolean>;
  /** The last decision's `known`. Null at first, when nothing is news. */
  known: string[] | null;
}

export interface ReminderDecision {
  now: News[];
  later: (DueReminder & { at: number })[];
  /** The ids of reminders whose moment has come and that are still true. Any other is cancelled. */
  standing: string[];
  known: string[];
}

export function decideReminders(
  outlook: Outlook,
  { wanted, known }: ReminderMemory,
  clock: number,
): ReminderDecision {
  const told = new Set(known);
  const news = newsIn(outlook, told);
  const wantedNews = news.filter(({ kind }) => wanted[kind]);
  const standing = wantedNews.map(({ id }) => id);

  const later = [];
  for (const reminder of wanted.due ? dueReminders(outlook) : []) {
    if (later.length === MOST_PENDING) break;
    const at = ringingTime(reminder.due);
    if (at > clock) later.push({ ...reminder, at });
    else standing.push(reminder.id);
  }

  return {
    now: known ? wantedNews.filter(({ id }) => !told.has(id)) : [],
    later,
    standing,
    // Unwanted news too, so that turning a switch on brings no backlog.
    known: news.map(({ id }) => id),
  };
}

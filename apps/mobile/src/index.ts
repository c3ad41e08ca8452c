import "expo-router/entry";

import { startReminders } from "@/features/reminders/start-reminders";
import { push } from "@/platform/push";

if (push) startReminders(push);

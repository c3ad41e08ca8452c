import type { Trip } from "@leeway/core";

import { t } from "@/i18n/translate";
import { ask } from "@/platform/ask";

export const askToDelete = (name: string, message: string) =>
  ask({
    title: t("trips.delete.title", { name }),
    message,
    choices: [{ label: t("common.delete"), answer: true, destructive: true }],
  });

export const askToDeleteTrip = ({ title, members }: Trip) =>
  askToDelete(title, t(members.length > 1 ? "trips.delete.shared" : "trips.delete.alone"));

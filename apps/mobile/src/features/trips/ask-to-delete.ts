import type { Trip } from "@leeway/core";

import { askIfSure } from "@/features/forms/ask-if-sure";
import { t } from "@/i18n/translate";

export const askToDelete = (name: string, message: string) =>
  askIfSure(t("trips.delete.title", { name }), message, t("common.delete"));

export const askToDeleteTrip = ({ title, members }: Trip) =>
  askToDelete(title, t(members.length > 1 ? "trips.delete.shared" : "trips.delete.alone"));

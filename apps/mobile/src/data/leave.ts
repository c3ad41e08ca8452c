import type { Leave, LeaveEntry } from "@leeway/core";

import { callRpc } from "./request";

export const saveLeavePlan = (leave: Omit<Leave, "entries">) =>
  callRpc("save_leave_plan", {
    annual_days: leave.annualDays,
    earned_per_month: leave.earnedPerMonth,
    year_start_month: leave.yearStartMonth,
    carried_over: leave.carriedOver,
    carried_into: leave.carriedInto,
    carry_limit: leave.carryLimit ?? undefined,
  });

export const saveOtherLeave = ({ id, date, days, label }: LeaveEntry) =>
  callRpc("save_other_leave", { entry_id: id, date, days, label });

export const deleteOtherLeave = (entryId: string) =>
  callRpc("delete_other_leave", { entry_id: entryId });

/** Null follows the trip's weekdays. */
export const setLeaveDays = (tripId: string, days: number | null) =>
  callRpc("set_leave_days", { trip_id: tripId, leave_days: days ?? undefined });

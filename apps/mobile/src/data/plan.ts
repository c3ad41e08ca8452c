import type { Fund, Leave, Plan, Profile } from "@leeway/core";

import { deviceToday } from "@/platform/clock";

import { callRpc } from "./request";

/** The whole plan in one request. Null until onboarding is done. */
export const fetchPlan = () =>
  callRpc("get_plan", { today: deviceToday() }) as Promise<Plan | null>;

type Setup = Pick<Profile, "name" | "currency"> &
  Pick<Fund, "openingBalance" | "monthlySaving" | "savingDay"> &
  Pick<Leave, "annualDays" | "earnedPerMonth" | "yearStartMonth" | "carriedOver"> & {
    alreadyTaken: number;
  };

export const startPlan = (setup: Setup) =>
  callRpc("start_plan", {
    name: setup.name,
    currency: setup.currency,
    opening_balance: setup.openingBalance,
    monthly_saving: setup.monthlySaving,
    saving_day: setup.savingDay,
    annual_days: setup.annualDays,
    earned_per_month: setup.earnedPerMonth,
    year_start_month: setup.yearStartMonth,
    carried_over: setup.carriedOver,
    already_taken: setup.alreadyTaken,
    today: deviceToday(),
  });

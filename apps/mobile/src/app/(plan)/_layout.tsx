export { PlanGate as default } from "@/features/shell/plan-stack";

/** A trip or a sheet that is opened from a link still has the tabs behind it. */
export const unstable_settings = { anchor: "(tabs)" };

export { LeavePlanSheet as default } from "@/features/settings/leave-plan-sheet";

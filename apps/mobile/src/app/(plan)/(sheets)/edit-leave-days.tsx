export { LeaveDaysSheet as default } from "@/features/balances/leave/leave-days-sheet";

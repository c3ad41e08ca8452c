export { OtherLeaveSheet as default } from "@/features/balances/leave/other-leave-sheet";

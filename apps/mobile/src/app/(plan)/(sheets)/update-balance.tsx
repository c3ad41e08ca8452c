export { UpdateBalanceSheet as default } from "@/features/balances/fund/update-balance-sheet";

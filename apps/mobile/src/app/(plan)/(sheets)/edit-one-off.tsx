export { OneOffSheet as default } from "@/features/balances/fund/one-off-sheet";

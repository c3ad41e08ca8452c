export { BalancesPage as default } from "@/features/balances/balances-page";

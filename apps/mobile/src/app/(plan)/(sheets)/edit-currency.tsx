export { HomeCurrencySheet as default } from "@/features/settings/currency-sheet";

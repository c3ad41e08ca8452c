export { SavingSheet as default } from "@/features/settings/saving-sheet";

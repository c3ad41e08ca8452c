export { DeleteAccountSheet as default } from "@/features/settings/delete-account-sheet";

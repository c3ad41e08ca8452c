export { NameSheet as default } from "@/features/settings/name-sheet";

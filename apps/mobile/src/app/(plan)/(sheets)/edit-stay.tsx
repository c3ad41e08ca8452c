export { StaySheet as default } from "@/features/trips/forms/stay-sheet";

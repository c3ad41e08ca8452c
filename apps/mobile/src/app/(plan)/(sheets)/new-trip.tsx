export { NewTripSheet as default } from "@/features/trips/forms/new-trip-sheet";

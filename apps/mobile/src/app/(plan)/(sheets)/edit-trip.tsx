export { TripEditSheet as default } from "@/features/trips/forms/trip-edit-sheet";

export { TripsPage as default } from "@/features/trips/list/trips-page";

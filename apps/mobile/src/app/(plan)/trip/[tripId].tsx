export { TripPage as default } from "@/features/trips/detail/trip-page";

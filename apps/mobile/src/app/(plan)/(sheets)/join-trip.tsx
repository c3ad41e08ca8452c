export { JoinTripSheet as default } from "@/features/sharing/join-trip-sheet";

export { PasteLinkSheet as default } from "@/features/sharing/enter-invitation-sheet";

export { EnterCodeSheet as default } from "@/features/sharing/enter-invitation-sheet";

export { InviteSheet as default } from "@/features/sharing/invite-sheet";

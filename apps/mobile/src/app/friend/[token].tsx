export { FriendLanding as default } from "@/features/sharing/link-landing";

export { InviteLanding as default } from "@/features/sharing/link-landing";

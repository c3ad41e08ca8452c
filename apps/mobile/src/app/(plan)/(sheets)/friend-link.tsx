export { FriendLinkSheet as default } from "@/features/friends/friend-link-sheet";

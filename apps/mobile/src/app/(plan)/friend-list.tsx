export { FriendListPage as default } from "@/features/friends/friend-list-page";

export { AddFriendSheet as default } from "@/features/friends/add-friend-sheet";

export { FriendsPage as default } from "@/features/friends/friends-page";

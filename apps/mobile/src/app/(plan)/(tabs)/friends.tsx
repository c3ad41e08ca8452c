import { FriendsPage } from "@/features/friends/friends-page";
import { createTabScreen } from "@/features/shell/tab-screen";

export default createTabScreen(FriendsPage);

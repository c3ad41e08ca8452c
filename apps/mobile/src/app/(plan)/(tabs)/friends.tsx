import { FriendsPage } from "@/features/friends/friends-page";
import { tabScreen } from "@/features/shell/tab-screen";

export default tabScreen(FriendsPage);

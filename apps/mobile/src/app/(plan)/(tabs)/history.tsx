import { HistoryPage } from "@/features/history/history-page";
import { tabScreen } from "@/features/shell/tab-screen";

export default tabScreen(HistoryPage);

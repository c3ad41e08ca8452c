import { HistoryPage } from "@/features/history/history-page";
import { createTabScreen } from "@/features/shell/tab-screen";

export default createTabScreen(HistoryPage);

import { BalancesPage } from "@/features/balances/balances-page";
import { createTabScreen } from "@/features/shell/tab-screen";

export default createTabScreen(BalancesPage);

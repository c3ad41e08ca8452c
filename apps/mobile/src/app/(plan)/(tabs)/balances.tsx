import { BalancesPage } from "@/features/balances/balances-page";
import { tabScreen } from "@/features/shell/tab-screen";

export default tabScreen(BalancesPage);

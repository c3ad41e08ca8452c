import { createTabScreen } from "@/features/shell/tab-screen";
import { TripsPage } from "@/features/trips/list/trips-page";

export default createTabScreen(TripsPage);

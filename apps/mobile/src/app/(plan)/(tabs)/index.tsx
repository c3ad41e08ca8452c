import { tabScreen } from "@/features/shell/tab-screen";
import { TripsPage } from "@/features/trips/list/trips-page";

export default tabScreen(TripsPage);

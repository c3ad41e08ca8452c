import { CalendarPage } from "@/features/calendar/calendar-page";
import { tabScreen } from "@/features/shell/tab-screen";

export default tabScreen(CalendarPage);

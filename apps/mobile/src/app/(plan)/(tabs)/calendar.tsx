import { CalendarPage } from "@/features/calendar/calendar-page";
import { createTabScreen } from "@/features/shell/tab-screen";

export default createTabScreen(CalendarPage);

import { dayOf } from "@leeway/core";

export const deviceToday = () => dayOf(new Date());

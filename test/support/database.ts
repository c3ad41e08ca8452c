import postgres from "postgres";
import { stack } from "./stack";

/** The test database as its superuser. Idle connections close, so nothing has to end it. */
export const sql = postgres(stack.databaseUrl, { idle_timeout: 1, onnotice: () => {} });

import { bodyOf, callerOf, z } from "../_shared/request.ts";
import { serveJson } from "../_shared/serve.ts";
import { transact } from "../_shared/service.ts";

serveJson(async (request) => {
  const user_id = await callerOf(request);
  const body = await bodyOf(request, { trip_id: z.guid(), code: z.string().max(100).nullish() });
  return transact("renew_invite", { ...body, user_id });
});

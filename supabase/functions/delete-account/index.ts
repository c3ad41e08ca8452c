import { Refusal } from "../_shared/refusal.ts";
import { callerOf } from "../_shared/request.ts";
import { serveJson } from "../_shared/serve.ts";
import { service, transact } from "../_shared/service.ts";

const MOST_PER_REMOVAL = 1000;

// The account goes last, so that the user can run an interrupted deletion again.
async function erase(user_id: string) {
  const photos = await transact<string[]>("photos_to_erase", { user_id });
  while (photos.length > 0) {
    const batch = photos.splice(0, MOST_PER_REMOVAL);
    const { error } = await service.storage.from("trip-photos").remove(batch);
    if (error) throw error;
  }
  await transact("erase_account", { user_id });
}

serveJson(async (request) => {
  try {
    await erase(await callerOf(request));
  } catch (error) {
    // A genuine token whose user is gone is a retry after a lost reply.
    if (!(error instanceof Refusal && error.details === "user_not_found")) throw error;
  }
  return {};
});

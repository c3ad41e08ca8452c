import { supabase } from "./client";
import { LONG_ANSWER_MS } from "./deadline";
import { failureOf } from "./failure";
import { callRpc, send } from "./request";

/** No two photos share a name, so a copy never goes stale. */
const CACHE_SECONDS = 365 * 24 * 60 * 60;

const bucket = () => supabase().storage.from("trip-photos");
const addressOf = (path: string) => bucket().getPublicUrl(path).data.publicUrl;
const pathIn = (tripId: string, file: string) => `${tripId}/${file.split("/").pop()}`;

/**
 * Where to load a photo from. Only the file's name is taken from the stored address: someone else
 * may have written it, and their host would learn who looks at the trip.
 */
export const photoAddress = (tripId: string, photoUrl: string) =>
  addressOf(pathIn(tripId, photoUrl));

interface StorageReply {
  data: unknown;
  error: { message: string; status?: number } | null;
}

/** Storage answers an expired token with a 400, where `send` looks for a 401. */
function withStatus({ data, error }: StorageReply) {
  if (!error) return { data, error, status: 200 };
  return {
    data,
    error,
    status: /jwt|"exp" claim/i.test(error.message) ? 401 : (error.status ?? 0),
  };
}

async function storedPaths(tripId: string) {
  const files = await send((signal) => bucket().list(tripId, {}, { signal }).then(withStatus));
  return (files as { name: string }[]).map(({ name }) => pathIn(tripId, name));
}

async function removePaths(paths: string[]) {
  if (paths.length > 0) await send(() => bucket().remove(paths).then(withStatus));
}

/** Call it before deleting a trip: afterwards nobody may touch its folder. */
export const removeTripPhotos = (tripId: string) => storedPaths(tripId).then(removePaths);

/** Asks the server which photo is in use, since a write that seemed to fail may have landed. */
export async function removeUnusedPhotos(tripId: string) {
  const paths = await storedPaths(tripId);
  const { photo_url } = (await send((signal) =>
    supabase()
      .from("trips")
      .select("photo_url")
      .eq("id", tripId)
      .abortSignal(signal)
      .single()
      .retry(false),
  )) as { photo_url: string | null };
  await removePaths(paths.filter((path) => !photo_url || path !== pathIn(tripId, photo_url)));
}

/** `name` must be unguessable. Pass the same one on a retry, which then overwrites its own file. */
export async function uploadTripPhoto(tripId: string, name: string, jpeg: ArrayBuffer) {
  const path = `${tripId}/${name}.jpg`;
  const options = { contentType: "image/jpeg", cacheControl: `${CACHE_SECONDS}`, upsert: true };
  try {
    await send(() => bucket().upload(path, jpeg, options).then(withStatus), LONG_ANSWER_MS);
    await callRpc("set_trip_photo", { trip_id: tripId, photo_url: addressOf(path) });
  } catch (error) {
    if (failureOf(error).code !== "unreachable") await removeUnusedPhotos(tripId).catch(() => {});
    throw error;
  }
}

export const chooseStockPhoto = (tripId: string, key: string) =>
  callRpc("set_trip_photo", { trip_id: tripId, stock_photo_key: key });

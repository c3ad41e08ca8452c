import { randomBytes, randomUUID } from "node:crypto";
import type { Account } from "../support/accounts";

export const bucketOf = ({ client }: Pick<Account, "client">) => client.storage.from("trip-photos");

export async function uploadPhoto(
  user: Pick<Account, "client">,
  folder: string,
  { size = 64, contentType = "image/jpeg" } = {},
) {
  const path = `${folder}/${randomUUID()}.jpg`;
  const bytes = randomBytes(size);
  const { error } = await bucketOf(user).upload(path, bytes, { contentType });
  return { path, bytes, error, url: bucketOf(user).getPublicUrl(path).data.publicUrl };
}

/** What anyone gets from the address, or null. */
export async function photoAt(url: string) {
  const response = await fetch(url);
  return response.ok ? Buffer.from(await response.arrayBuffer()) : null;
}

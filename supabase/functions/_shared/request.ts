import { z } from "npm:zod@4.7.3";
import { Refusal } from "./refusal.ts";
import { service } from "./service.ts";

export { z };

/** The id of the signed-in user. A refusal's details say why Auth turned the token down. */
export async function callerOf(request: Request) {
  const token = request.headers.get("Authorization")?.replace(/^Bearer /i, "");
  if (!token) throw new Refusal("not_signed_in", 401);
  const { data, error } = await service.auth.getUser(token);
  if (!error) return data.user.id;
  // An Auth server that is down or busy must not read as being signed out.
  const turnedDown = [400, 401, 403, 404].includes(error.status ?? 0);
  throw turnedDown ? new Refusal("not_signed_in", 401, error.code) : error;
}

export async function bodyOf<Shape extends z.ZodRawShape>(request: Request, shape: Shape) {
  const body = z.object(shape).safeParse(await request.json().catch(() => null));
  if (!body.success) throw new Refusal("bad_request", 400, body.error.issues[0].path.join("."));
  return body.data;
}

import { corsHeaders as headers } from "npm:@supabase/supabase-js@2.109.0/cors";
import { Refusal } from "./refusal.ts";

/** Answers a POST with what `handle` returns, as JSON. */
export function serveJson(handle: (request: Request) => Promise<unknown>) {
  Deno.serve(async (request) => {
    if (request.method === "OPTIONS") return new Response(null, { status: 204, headers });
    try {
      if (request.method !== "POST") throw new Refusal("bad_request", 405);
      return Response.json(await handle(request), { headers });
    } catch (error) {
      if (error instanceof Refusal) {
        const { message, details, status } = error;
        return Response.json({ message, details }, { status, headers });
      }
      console.error(error);
      return Response.json({ message: "Internal error" }, { status: 500, headers });
    }
  });
}
